import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Fill } from './card';
import { Dialog } from './dialog';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { makeStyles, SPACE, TOUCH } from './theme';
import { Touchable } from './touchable';

export interface MenuItem {
  label: string;
  detail?: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
}

interface MenuProps {
  title: string;
  items: readonly MenuItem[];
}

export function Menu({ title, items, onClose }: MenuProps & { onClose: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Dialog title={title} onClose={onClose}>
      <View>
        {items.map(({ label, detail, icon, onPress, destructive }, index) => (
          <Touchable
            key={index}
            label={label}
            accessibilityHint={detail}
            style={styles.item}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <Icon name={icon} tone={destructive ? 'bad' : 'ink'} />
            <Fill>
              <Text tone={destructive ? 'bad' : 'ink'}>{label}</Text>
              {detail ? (
                <Text variant="small" tone="muted">
                  {detail}
                </Text>
              ) : null}
            </Fill>
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}

/** The three dots, and the menu that they open. */
export function MoreButton({ label, ...menu }: MenuProps & { label: string }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="more" label={label} onPress={() => setOpen(true)} />
      {isOpen && <Menu {...menu} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(() => ({
  item: {
    minHeight: TOUCH + 6,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.l,
  },
}));
