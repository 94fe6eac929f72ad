import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH, useIsWide } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { describeBlocked } from '@/wording/faults';
import { describeStep } from '@/wording/steps';
import type { Layout } from '@/yard/layout';
import type { Step } from '@/yard/move';

interface StepRowProps {
  title: string;
  fault: string | undefined;
  index: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

const StepRow = memo(function StepRow({ title, fault, index, isSelected, onSelect }: StepRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={fault ? `${title}. ${fault}` : title}
      selected={isSelected}
      onPress={() => onSelect(index)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Text variant={isSelected ? 'strong' : 'body'}>{title}</Text>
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
  const { height } = useWindowDimensions();
  const list = useRef<FlashListRef<Step | null>>(null);
  const [firstShown] = useState(Math.max(0, selected - 2));

  useEffect(() => {
    const inView = list.current?.computeVisibleIndices();
    if (
      inView &&
      inView.endIndex > 0 &&
      (selected <= inView.startIndex || selected >= inView.endIndex)
    ) {
      void list.current?.scrollToIndex({ index: selected, viewPosition: 0.5 });
    }
  }, [selected]);

  return (
    <View
      style={[styles.frame, useIsWide() ? styles.fills : { height: Math.min(240, height * 0.24) }]}
    >
      <FlashList
        ref={list}
        data={[null, ...steps]}
        extraData={selected}
        initialScrollIndex={firstShown}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <StepRow
            title={item ? describeStep(layout, stepsBefore + index, item.move) : startTitle}
            fault={item?.blocked ? describeBlocked(layout, item.blocked) : undefined}
            index={index}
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
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.cautionWash },
}));
