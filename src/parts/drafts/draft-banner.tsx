import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { confirmDiscard } from '@/ui/confirm';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';

interface DraftBannerProps {
  icon?: IconName;
  text: string;
  action: string;
  onPress: () => void;
}

export function DraftBanner(props: DraftBannerProps): ReactElement {
  const { icon = 'history', text, action, onPress } = props;
  return (
    <Row style={useStyles().banner}>
      <Icon name={icon} tone="muted" size={18} />
      <Fill>
        <Text variant="smallStrong">{text}</Text>
      </Fill>
      <Button label={action} kind="quiet" onPress={onPress} />
    </Row>
  );
}

/** Says that a screen shows a draft from an earlier visit, and not what is saved. */
export const RestoredBanner = ({ onDiscard }: { onDiscard: () => void }): ReactElement => (
  <DraftBanner
    text="Your unsaved changes are back."
    action="Discard them"
    onPress={() => void confirmDiscard().then((isAgreed) => isAgreed && onDiscard())}
  />
);

const useStyles = makeStyles(({ colors }) => ({
  banner: { paddingLeft: SPACE.m, borderRadius: RADIUS.control, backgroundColor: colors.well },
}));
