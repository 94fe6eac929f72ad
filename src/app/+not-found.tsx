import type { ReactElement } from 'react';
import { Missing } from '@/screens/shared/missing';

export default function NotFound(): ReactElement {
  return <Missing what="page" />;
}
