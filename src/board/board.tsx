import { useEffect, useEffectEvent, useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, useTheme } from '@/ui/theme';
import type { CarId, Layout, Track, TrackId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { LEAD, leadUseOf } from '@/yard/one-lead/places';
import type { Move, Rules } from '@/yard/rules';
import { carsOn, type YardState } from '@/yard/state';
import type { Target } from '@/yard/target';
import { NONE, TRAY, type BoardInput, type Verdict } from './board-types';
import { DragLayer } from './drag-layer';
import { LeadRow } from './lead-row';
import { HandContext, makeScene, SceneContext } from './scene';
import { TrackRow } from './track-row';
import { TrayRow } from './tray-row';
import { useHand } from './use-hand';
import { useViewport } from './use-viewport';

/** A yard of more tracks than this draws only those in view, and a few either side. */
const ALWAYS_DRAWN = 14;
const SPARE_ROWS = 2;

export interface BoardProps {
  layout: Layout;
  rules: Rules;
  state: YardState;
  targets: readonly Target[];
  /** The cars got here by a step that no longer fits, so no target counts as met. */
  needsReview?: boolean;
  /** Ringed in yellow, and shown behind the locomotive. */
  chosen?: readonly CarId[];
  lastMove?: Move;
  verdictFor?: (trackId: TrackId) => Verdict | undefined;
  /** The most of the lead used so far. */
  peak?: Millimetres;
  /** Shown on the lead while it is empty. */
  prompt?: string;
  /** The board scrolls to show this move's tracks. */
  follow?: Move;
  /** For setting up: the cars not in the yard, shown in place of the lead's gauge. */
  tray?: readonly CarId[];
  /** Without it, the board is only for looking at. */
  input?: BoardInput;
  /** Cards that scroll with the tracks, below them. */
  children?: ReactNode;
}

/** The yard diagram. It fills its parent and does its own scrolling. */
export function Board(props: BoardProps): ReactElement {
  const {
    layout,
    rules,
    state,
    targets,
    needsReview = false,
    chosen = NONE,
    lastMove,
    verdictFor,
    follow,
    tray,
    input,
  } = props;
  const theme = useTheme();
  const styles = useStyles();
  const { width, height, roughScrollY, scrollView, scrollY, scrollTo, onLayout, onScroll } =
    useViewport();
  const scene = useMemo(
    () => ({ ...makeScene(layout, targets, width, theme), needsReview }),
    [layout, targets, width, theme, needsReview],
  );
  const { geometry } = scene;
  const { rowHeight, topHeight } = geometry;

  // With the tray in the gauge's place, the lead becomes one more row to stand cars on.
  const leadRoom =
    tray && rules.holdOnLead ? layout.leadLength - leadUseOf(layout, rules, {}) : null;
  const tracks = useMemo((): readonly Track[] => {
    if (leadRoom === null) return layout.tracks;
    return [{ id: LEAD, name: 'Lead', length: leadRoom, connected: true }, ...layout.tracks];
  }, [layout, leadRoom]);
  const trackIds = tracks.map(({ id }) => id);
  const isTopPinned = height >= topHeight + 2 * rowHeight;

  const { hand, carried } = useHand({
    input,
    geometry,
    topId: tray ? TRAY : LEAD,
    trackIds,
    carsIn: (trackId) => (trackId === TRAY ? (tray ?? NONE) : carsOn(state, trackId)),
    isTopPinned,
    height,
    scrollY,
    scrollBy: (dy) => scrollTo(scrollY() + dy, false),
  });

  const reveal = useEffectEvent(({ from, to, carIds }: Move) => {
    // Where only one of the two rows fits, it is the one that the cars stand on.
    const hasMoved = carsOn(state, to).includes(carIds[0]!);
    const above = isTopPinned ? 0 : topHeight;
    const tops = (hasMoved ? [to, from] : [from, to])
      .filter((id) => id !== LEAD || !isTopPinned)
      .map((id) => (id === LEAD ? 0 : above + trackIds.indexOf(id) * rowHeight));
    const room = height - (topHeight - above);
    const shown =
      Math.max(...tops) + rowHeight - Math.min(...tops) <= room ? tops : tops.slice(0, 1);
    const lowest = Math.max(...shown) + rowHeight - room;
    scrollTo(Math.min(Math.min(...shown), Math.max(lowest, scrollY())), true);
  });
  useEffect(() => follow && reveal(follow), [follow, height]);

  const lastConnected = tracks.map(({ connected }) => connected).lastIndexOf(true);
  const firstInView = Math.floor((roughScrollY - (isTopPinned ? 0 : topHeight)) / rowHeight);
  const lastInView = Math.floor((roughScrollY + height - topHeight) / rowHeight);
  const chosenIds = new Set(chosen);
  const rows = tracks.map((track, index) => {
    const carIds = carsOn(state, track.id);
    const isNear = index >= firstInView - SPARE_ROWS && index <= lastInView + SPARE_ROWS;
    // The row that a drag began in has to stay, or the gesture would end with it.
    const holdsCarried = carried !== undefined && carIds.includes(carried);
    if (tracks.length > ALWAYS_DRAWN && !isNear && !holdsCarried) return null;
    const holdsChosen = carIds.some((carId) => chosenIds.has(carId));
    const verdict = verdictFor?.(track.id) ?? (track.connected ? undefined : NOT_CONNECTED);
    return (
      <TrackRow
        key={track.id}
        track={track}
        index={index}
        ladderContinues={index < lastConnected}
        carIds={carIds}
        chosen={holdsChosen ? chosen : NONE}
        moved={lastMove?.to === track.id ? lastMove.carIds : NONE}
        carried={holdsCarried ? carried : undefined}
        isOnRoute={lastMove?.from === track.id || lastMove?.to === track.id}
        slides={!tray}
        verdictText={verdict?.text}
        fits={verdict?.fits ?? false}
      />
    );
  });

  const top = (
    <View style={styles.top}>
      {tray ? (
        <TrayRow carIds={tray} chosen={chosen} carried={carried} />
      ) : (
        <LeadRow
          rules={rules}
          state={state}
          chosen={chosen}
          moved={lastMove?.to === LEAD ? lastMove.carIds : NONE}
          carried={carried}
          peak={props.peak}
          verdict={verdictFor?.(LEAD)}
          prompt={props.prompt}
        />
      )}
      <View style={styles.divider} />
    </View>
  );

  return (
    <SceneContext value={scene}>
      <HandContext value={input ? hand : null}>
        <View role="group" aria-label="Yard diagram" style={styles.board} onLayout={onLayout}>
          {isTopPinned && top}
          <ScrollView
            ref={scrollView}
            onScroll={onScroll}
            scrollEventThrottle={16}
            keyboardShouldPersistTaps="handled"
            tabIndex={input ? undefined : 0}
            contentContainerStyle={styles.content}
          >
            {!isTopPinned && top}
            <View style={styles.tracks}>
              <View style={{ height: tracks.length * rowHeight }}>{rows}</View>
              <Text variant="bar" tone="muted" style={styles.caption}>
                Not to scale
              </Text>
            </View>
            {props.children ? <View style={styles.below}>{props.children}</View> : null}
          </ScrollView>
          {carried !== undefined && (
            <DragLayer
              marks={hand.marks}
              carIds={chosen.length ? chosen : [carried]}
              showsGap={tray !== undefined}
            />
          )}
        </View>
      </HandContext>
    </SceneContext>
  );
}

const NOT_CONNECTED: Verdict = { fits: false, text: 'Not connected' };

const useStyles = makeStyles(({ colors }) => ({
  board: { flex: 1, marginHorizontal: SPACE.s },
  content: { paddingBottom: SPACE.s },
  top: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  divider: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.line,
  },
  tracks: {
    backgroundColor: colors.surface,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  caption: { alignSelf: 'flex-end', paddingHorizontal: SPACE.m, paddingBottom: SPACE.s },
  below: { gap: SPACE.s, paddingTop: SPACE.s },
}));
