import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { confirmDiscard } from '@/ui/confirm';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';

/** Says that a screen shows a draft from an earlier visit, and not what is saved. */
export function RestoredBanner({ onDiscard }: { onDiscard: () => void }): ReactElement {
  return (
    <Row style={useStyles().banner}>
      <Icon name="history" tone="muted" size={18} />
      <Fill>
        <Text variant="smallStrong">Your unsaved changes are back.</Text>
      </Fill>
      <Button
        label="Discard them"
        kind="quiet"
        onPress={() => void confirmDiscard().then((isAgreed) => isAgreed && onDiscard())}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: { paddingLeft: SPACE.m, borderRadius: RADIUS.control, backgroundColor: colors.well },
}));
