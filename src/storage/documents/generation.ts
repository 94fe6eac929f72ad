import { randomToken } from 'rxdb/plugins/core';

/** A layout or a plan, which names the one generation of its children that counts. */
export interface Parent {
  id: string;
  generation: string;
}

export const newGeneration = (): string => randomToken(12);

export const childrenKey = ({ id, generation }: Parent): string => `${id}|${generation}`;
