import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { BasicFields } from '@/parts/layout-form/basics';
import { Card } from '@/ui/card';
import type { DraftStore } from './draft-store';

export function BasicsCard(props: { store: DraftStore; children: ReactNode }): ReactElement {
  const { edit, errors, ...basics } = useStore(
    props.store,
    useShallow(({ draft: { name, loco, lead }, errors, edit }) => ({
      name,
      loco,
      lead,
      errors,
      edit,
    })),
  );
  return (
    <Card>
      <BasicFields
        value={basics}
        errors={errors}
        onChange={(change) => edit((draft) => ({ ...draft, ...change }))}
      />
      {props.children}
    </Card>
  );
}
