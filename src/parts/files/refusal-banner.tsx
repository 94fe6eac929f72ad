import type { ReactElement } from 'react';
import { describeRefusal, type FileRefusal } from '@/transfer/refusal';
import { Banner } from '@/ui/notice';
import { quoted } from '@/wording/names';

export const RefusalBanner = ({ refusal }: { refusal: FileRefusal }): ReactElement => (
  <Banner
    mood="bad"
    title={`${refusal.fileName ? quoted(refusal.fileName) : 'This'} cannot be imported`}
    detail={describeRefusal(refusal)}
  />
);
