import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { checkKeeping, type Keeping } from '@/device/keeping';
import { useLayouts, useLibrary } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/screen';
import { Heading, Text } from '@/ui/text';
import { makeStyles, SPACE, TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { backUp } from './back-up';

const RISK = 'This browser may erase your layouts.';
const REMEDY = 'Keep them safe';

function KeepingDialog(props: { isInstalled: boolean; onClose: () => void }): ReactElement {
  const { isInstalled, onClose } = props;
  const library = useLibrary();
  const save = (): void => void backUp(library);
  return (
    <Dialog
      title="Keep your layouts safe"
      onClose={onClose}
      actions={<Button label="Back up now" icon="backUp" kind="primary" grow={1} onPress={save} />}
    >
      <Text>
        {isInstalled
          ? 'The browser may erase them when the device runs short of space.'
          : 'A browser may erase them when the device runs short of space, and Safari does after a week of use without a visit here.'}
      </Text>
      <Heading>Back up</Heading>
      <Text>One file holds every layout and plan. Import brings them back.</Text>
      {!isInstalled && (
        <>
          <Heading>Install the app</Heading>
          <Text>
            On an iPhone or iPad, choose Share, then Add to Home Screen. That app starts empty, so
            import your backup there.
          </Text>
          <Text>In Chrome or Edge, choose Install from the browser’s menu.</Text>
        </>
      )}
    </Dialog>
  );
}

/** One quiet line, while there is work that the browser has not promised to keep. */
export function KeepingNotice(): ReactElement | null {
  const styles = useStyles();
  const hasWork = useLayouts().length > 0;
  const [keeping, setKeeping] = useState<Keeping>();
  const [isOpen, setOpen] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (hasWork) void checkKeeping().then(setKeeping);
    }, [hasWork]),
  );
  if (!hasWork || !keeping?.isAtRisk) return null;
  return (
    <Column>
      <Touchable label={`${RISK} ${REMEDY}`} style={styles.line} onPress={() => setOpen(true)}>
        <Icon name="info" tone="muted" size={18} />
        <Text variant="small" tone="muted" style={styles.risk}>
          {RISK}
        </Text>
        <Text variant="smallStrong" style={styles.remedy}>
          {REMEDY}
        </Text>
      </Touchable>
      {isOpen && <KeepingDialog isInstalled={keeping.isInstalled} onClose={() => setOpen(false)} />}
    </Column>
  );
}

const useStyles = makeStyles(() => ({
  line: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  risk: { flex: 1, textAlign: 'left' },
  remedy: { maxWidth: '40%', textDecorationLine: 'underline' },
}));
