import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { YardPicture } from '@/board/yard-picture';
import { offerUndelete } from '@/parts/undo/offer-undelete';
import { routes } from '@/parts/navigation/routes';
import { useLibrary, usePlanEntries } from '@/storage/hooks';
import { ToolButton } from '@/ui/button';
import { Fill, Row } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Icon } from '@/ui/icon';
import { MoreButton } from '@/ui/menu';
import { Column } from '@/ui/screen';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { listOf, quoted } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import type { Layout } from '@/yard/layout';
import { backUp } from './back-up';

export function LayoutRow({ layout }: { layout: Layout }): ReactElement {
  const styles = useStyles();
  const library = useLibrary();
  const plans = usePlanEntries(layout.id);
  const swipeable = useRef<SwipeableMethods>(null);
  // A swipe with the mouse ends in a click on the row, which must not open it.
  const isSwiped = useRef(false);
  const counts = `${countOf(layout.tracks.length, 'track')} · ${countOf(plans.length, 'plan')}`;

  async function askToDelete(): Promise<void> {
    const names = listOf(plans.map(({ name }) => quoted(name)));
    const isAgreed = await confirm({
      title: `Delete ${quoted(layout.name)}?`,
      message: plans.length
        ? `Its ${countOf(plans.length, 'plan')} will be lost: ${names}.`
        : 'It has no plans. Its tracks and cars will be lost.',
      confirm: 'Delete',
      destructive: true,
    });
    if (isAgreed) return offerUndelete(layout, library.deleteLayout(layout.id));
    isSwiped.current = false;
    swipeable.current?.close();
  }
  const edit = (): void => router.push(routes.layout(layout.id));

  return (
    <Column style={styles.item}>
      <Swipeable
        ref={swipeable}
        containerStyle={styles.swipeable}
        overshootRight={false}
        rightThreshold={56}
        onSwipeableOpenStartDrag={() => void (isSwiped.current = true)}
        onSwipeableClose={() => void (isSwiped.current = false)}
        onSwipeableWillOpen={() => void askToDelete()}
        renderRightActions={() => (
          <View style={styles.bin}>
            <Icon name="delete" tone="bad" />
          </View>
        )}
      >
        <Row style={styles.card}>
          <Touchable
            label={`${layout.name}, ${counts}`}
            style={styles.main}
            onPress={() => !isSwiped.current && edit()}
          >
            <YardPicture layout={layout} />
            <Fill style={styles.words}>
              <Text variant="strong">{layout.name}</Text>
              <Text variant="small" tone="muted">
                {counts}
              </Text>
            </Fill>
          </Touchable>
          <Row style={styles.actions}>
            <ToolButton
              label="Plans"
              name={`Plans for ${layout.name}`}
              icon="plans"
              onPress={() => router.push(routes.plans(layout.id))}
            />
            <MoreButton
              label={`More for ${layout.name}`}
              title={layout.name}
              items={[
                { label: 'Edit layout', icon: 'edit', onPress: edit },
                {
                  label: 'Share layout',
                  detail: 'One file, with its plans',
                  icon: 'share',
                  onPress: () => void backUp(library, layout),
                },
                {
                  label: 'Delete',
                  icon: 'delete',
                  destructive: true,
                  onPress: () => void askToDelete(),
                },
              ]}
            />
          </Row>
        </Row>
      </Swipeable>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  item: { paddingBottom: SPACE.s },
  swipeable: { borderRadius: RADIUS.card, backgroundColor: colors.badWash },
  card: { gap: 0, flexWrap: 'wrap', justifyContent: 'flex-end', backgroundColor: colors.surface },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150 * textScale,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.m,
    padding: SPACE.m,
  },
  actions: { gap: 0 },
  words: { minWidth: 110 * textScale },
  bin: { width: 88, alignItems: 'center', justifyContent: 'center' },
}));
