import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { Column } from '@/ui/screen';
import { SPACE } from '@/ui/theme';
import { DraftBanner } from './draft-banner';
import { hasDraft } from './drafts';

interface DraftNoticeProps {
  draftKey: string;
  text: string;
  onContinue: () => void;
}

/** Above a list, says that something new for it is half made, which would otherwise look lost. */
export function DraftNotice({ draftKey, text, onContinue }: DraftNoticeProps): ReactElement | null {
  const [isKept, setKept] = useState(false);
  useFocusEffect(useCallback(() => setKept(hasDraft(draftKey)), [draftKey]));
  if (!isKept) return null;
  return (
    <Column style={{ paddingBottom: SPACE.s }}>
      <DraftBanner text={text} action="Continue" onPress={onContinue} />
    </Column>
  );
}
