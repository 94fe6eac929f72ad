import { memo, type ReactElement } from 'react';
import { textWidth } from '@/drawing/text-width';
import { Text, useVariants } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export interface StepWords {
  title: string;
  /** The rest of the sentence that the title begins, or the orders that follow it. */
  route?: string;
  fault?: string;
}

/** Words seldom fill a line to its end. */
const LINE_FILL = 0.88;

/** Heights are worked out, never measured, so that a long list can be scrolled to any row. */
export function useRowHeight(listWidth: number): (words: StepWords) => number {
  const { button, bar, barStrong } = useVariants();
  function heightOf(text: string | undefined, { fontSize = 0, lineHeight = 0 }): number {
    const lines = textWidth(text ?? '', fontSize) / (listWidth - 2 * SPACE.s);
    return Math.ceil(lines > 1 ? lines / LINE_FILL : lines) * lineHeight;
  }
  return ({ title, route, fault }) =>
    Math.max(
      TOUCH,
      heightOf(title, button) + heightOf(route, bar) + heightOf(fault, barStrong) + SPACE.m,
    );
}

interface StepRowProps extends StepWords {
  index: number;
  height: number;
  isSelected: boolean;
  onSelect: (index: number) => void;
}

export const StepRow = memo(function StepRow(props: StepRowProps): ReactElement {
  const { title, route, fault, index, height, isSelected, onSelect } = props;
  const styles = useStyles();
  const hasOrdersBelow = title.endsWith('.');
  const sentence = route ? `${title} ${route}` : title;
  return (
    <Touchable
      label={fault ? `${sentence.replace(/\.$/, '')}. ${fault}` : sentence}
      selected={isSelected}
      onPress={() => onSelect(index)}
      style={[styles.row, { height }, isSelected && styles.selected]}
    >
      <Text variant="button">{title}</Text>
      {route ? (
        <Text variant="bar" tone={isSelected || hasOrdersBelow ? 'ink' : 'muted'}>
          {route}
        </Text>
      ) : null}
      {fault ? (
        <Text variant="barStrong" tone="bad">
          {fault}
        </Text>
      ) : null}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.s,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  selected: {
    borderRadius: RADIUS.control,
    borderColor: colors.cautionWash,
    backgroundColor: colors.cautionWash,
  },
}));
