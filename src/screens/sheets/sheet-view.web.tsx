import type { ReactElement } from 'react';

export const SheetView = ({ html }: { html: string }): ReactElement => (
  <iframe title="Sheet preview" srcDoc={html} style={{ flex: 1, border: 0 }} />
);
