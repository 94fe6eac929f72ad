import type { ReactElement } from 'react';
import { Missing } from '@/parts/navigation/missing';

export default function NotFound(): ReactElement {
  return <Missing what="page" />;
}
