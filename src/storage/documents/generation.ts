import { randomToken } from 'rxdb/plugins/core';

/** A layout or a plan, which names the one generation of its children that counts. */
export interface Parent {
  id: string;
  generation: string;
}

export const newGeneration = (): string => randomToken(12);

export const childrenKey = ({ id, generation }: Parent): string => `${id}|${generation}`;

/** The parent that a child's key names. */
export function parentOf({ id: key }: { id: string }): Parent {
  const bar = key.lastIndexOf('|');
  return { id: key.slice(0, bar), generation: key.slice(bar + 1) };
}
