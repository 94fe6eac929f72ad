import { memo, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { View } from '@/ui/lean';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH, useIsWide, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { describeBlocked } from '@/wording/faults';
import { describeStep } from '@/wording/steps';
import type { Layout } from '@/yard/layout';
import type { Step } from '@/yard/move';

const MOST_LINES = 5;
const FIRST_DRAWN = 12;

interface StepRowProps {
  title: string;
  fault: string | undefined;
  index: number;
  height: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

const StepRow = memo(function StepRow({
  title,
  fault,
  index,
  height,
  isSelected,
  onSelect,
}: StepRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={fault ? `${title}. ${fault}` : title}
      selected={isSelected}
      onPress={() => onSelect(index)}
      style={[styles.row, { height }, isSelected && styles.selected]}
    >
      <Text numberOfLines={MOST_LINES}>{title}</Text>
      {fault ? (
        <Text variant="smallStrong" tone="bad">
          {fault}
        </Text>
      ) : null}
    </Touchable>
  );
});

interface StepListProps {
  layout: Layout;
  steps: readonly Step[];
  /** How many steps come before these. */
  stepsBefore?: number;
  /** The title of row 0, the position before these steps. */
  startTitle: string;
  selected: number;
  onSelect: (index: number) => void;
}

/** Steps to preview. The selected one is kept in view. */
export function StepList(props: StepListProps): ReactElement {
  const { layout, steps, stepsBefore = 0, startTitle, selected, onSelect } = props;
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { textScale } = useTheme();
  const isWide = useIsWide();
  const list = useRef<FlatList<Pick<StepRowProps, 'title' | 'fault'>>>(null);
  const rows = [
    { title: startTitle, fault: undefined },
    ...steps.map(({ move, blocked }, index) => ({
      title: describeStep(layout, stepsBefore + index + 1, move),
      fault: blocked ? describeBlocked(layout, blocked) : undefined,
    })),
  ];
  // Rows of known heights can be scrolled to unmeasured, and keep their order for screen readers.
  const perLine = ((isWide ? 310 : width) - 40) / (9.5 * textScale);
  const linesOf = (text = ''): number => Math.min(MOST_LINES, Math.ceil(text.length / perLine));
  const heights = rows.map(({ title, fault }) =>
    Math.max(TOUCH, Math.ceil((linesOf(title) + linesOf(fault)) * 21 * textScale) + SPACE.s),
  );
  const offsets = [0];
  for (const rowHeight of heights) offsets.push(offsets[offsets.length - 1]! + rowHeight);
  const [firstShown] = useState(rows.length > FIRST_DRAWN ? Math.max(0, selected - 4) : 0);

  const showSelected = (): void =>
    list.current?.scrollToIndex({ index: selected, viewPosition: 0.5, animated: false });
  const show = useEffectEvent(showSelected);
  useEffect(() => show(), [selected]);

  return (
    <View style={[styles.frame, isWide ? styles.fills : { height: Math.min(240, height * 0.24) }]}>
      <FlatList
        ref={list}
        data={rows}
        extraData={selected}
        initialNumToRender={FIRST_DRAWN}
        initialScrollIndex={firstShown}
        windowSize={9}
        getItemLayout={(_, index) => ({ length: heights[index]!, offset: offsets[index]!, index })}
        onLayout={showSelected}
        renderItem={({ item, index }) => (
          <StepRow
            {...item}
            index={index}
            height={heights[index]!}
            isSelected={index === selected}
            onSelect={onSelect}
          />
        )}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flexShrink: 1, minHeight: TOUCH + SPACE.m },
  fills: { flex: 1 },
  row: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.cautionWash },
}));
