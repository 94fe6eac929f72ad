import type { ReactElement } from 'react';
import { useLibrary, useUnsaved } from '@/storage/hooks';
import { Button } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles, SPACE } from '@/ui/theme';

export function UnsavedBanner(): ReactElement | null {
  const library = useLibrary();
  const styles = useStyles();
  if (useUnsaved().size === 0) return null;
  return (
    <Row style={styles.banner}>
      <Icon name="alert" tone="bad" size={18} />
      <Fill>
        <Text variant="smallStrong" tone="bad">
          Not saved yet. Keep the app open.
        </Text>
      </Fill>
      <Button label="Retry" kind="quiet" onPress={() => void library.flush()} />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: { backgroundColor: colors.badWash, paddingLeft: SPACE.l, marginBottom: SPACE.s },
}));
