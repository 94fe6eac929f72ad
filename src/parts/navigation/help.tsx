import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { TopicId } from '@/manual/contents';
import { IconButton } from '@/ui/button';
import type { MenuItem } from '@/ui/menu';
import { routes } from './routes';

// Help opens over the screen, which therefore keeps whatever is typed or chosen on it.
const openHelp = (topic: TopicId): void => router.push(routes.help(topic));

/** The last thing in the header of a screen that has no menu. */
export const HelpButton = ({ topic }: { topic: TopicId }): ReactElement => (
  <IconButton icon="help" label="Help" onPress={() => openHelp(topic)} />
);

/** The last item in the menu of a screen that has one. */
export const helpItem = (topic: TopicId): MenuItem => ({
  label: 'Help',
  icon: 'help',
  onPress: () => openHelp(topic),
});
