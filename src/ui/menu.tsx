import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { Dialog } from './dialog';
import type { IconName } from './icon';
import { Option } from './option';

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
  return (
    <Dialog title={title} onClose={onClose}>
      <View>
        {items.map(({ onPress, destructive, ...item }, index) => (
          <Option
            key={index}
            {...item}
            tone={destructive ? 'bad' : 'ink'}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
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
