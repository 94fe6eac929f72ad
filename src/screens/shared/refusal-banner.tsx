import type { ReactElement } from 'react';
import type { FileRefusal } from '@/transfer/files';
import { describeRefusal } from '@/transfer/refusal';
import { Banner } from '@/ui/notice';

export const RefusalBanner = ({ refusal }: { refusal: FileRefusal }): ReactElement => (
  <Banner
    mood="bad"
    title={`${refusal.fileName ? `“${refusal.fileName}”` : 'This'} cannot be imported`}
    detail={describeRefusal(refusal)}
  />
);
