import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN, SPACE, TOUCH, useIsWide } from '@/ui/theme';
import { describeBlocked } from '@/wording/faults';
import { numbered, phrasesOfStep } from '@/wording/steps';
import type { Layout } from '@/yard/layout';
import type { Step } from '@/yard/step';
import { panelWidthIn } from './board-screen';
import { StepRow, useRowHeight, type StepWords } from './step-row';

const FIRST_DRAWN = 12;

function wordsFor(layout: Layout, step: Step, number: number): StepWords {
  const [what, route] = phrasesOfStep(layout, step);
  const fault = step.blocked ? describeBlocked(layout, step.blocked) : undefined;
  return { title: numbered(number, what), route, fault };
}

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
  const { width, height } = useWindowDimensions();
  const isWide = useIsWide();
  const list = useRef<FlatList<StepWords>>(null);
  const rows = [
    { title: startTitle },
    ...steps.map((step, index) => wordsFor(layout, step, stepsBefore + index + 1)),
  ];
  const room = isWide ? panelWidthIn(width) : Math.min(width, COLUMN);
  const heights = rows.map(useRowHeight(room - 2 * SPACE.m));
  const offsets = [0];
  for (const rowHeight of heights) offsets.push(offsets[offsets.length - 1]! + rowHeight);
  const [firstShown] = useState(rows.length > FIRST_DRAWN ? Math.max(0, selected - 4) : 0);

  const showSelected = (): void =>
    list.current?.scrollToIndex({ index: selected, viewPosition: 0.5, animated: false });
  const show = useEffectEvent(showSelected);
  useEffect(() => show(), [selected]);

  const frame = { height: Math.min(240, height * 0.24, offsets[rows.length]!) };
  return (
    <View style={[styles.frame, isWide ? styles.fills : frame]}>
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

const styles = StyleSheet.create({
  frame: { flexShrink: 1, minHeight: TOUCH },
  fills: { flex: 1 },
});
