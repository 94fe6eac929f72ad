import type { ReactElement } from 'react';
import type { PreviewRow } from '@/transfer/roster/preview';
import { Fill } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/screen';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { carMeasurements } from '@/wording/names';

const FIELD_NAMES = { label: 'Label: ', length: 'Length: ', clearance: 'Clearance: ', row: '' };

function wordsFor({ row, car, faults, isLeftOut, longLabel }: PreviewRow): [string, string] {
  if (car) {
    const shortened = longLabel ? ` · shortened from ${longLabel.slice(0, 60)}` : '';
    return [car.label, `${carMeasurements(car)}${shortened}`];
  }
  const causes = Object.entries(faults).map(
    ([field, cause]) => `${FIELD_NAMES[field as keyof typeof faults]}${cause}`,
  );
  return [row.cells.join(' | ').slice(0, 80), isLeftOut ? 'Left out' : causes.join('. ')];
}

export function RowItem(props: { item: PreviewRow; onPress: () => void }): ReactElement {
  const { item, onPress } = props;
  const styles = useStyles();
  const [title, detail] = wordsFor(item);
  const isBad = !item.car && !item.isLeftOut;
  return (
    <Column>
      <Touchable
        label={`Row ${item.row.number}: ${title}, ${detail}`}
        style={[styles.row, isBad && styles.bad, item.isLeftOut && styles.leftOut]}
        onPress={onPress}
      >
        <Text variant="small" tone="muted" style={styles.number}>
          {item.row.number}
        </Text>
        <Fill>
          <Text
            variant={item.car ? 'strong' : 'body'}
            tone={item.isLeftOut ? 'muted' : 'ink'}
            numberOfLines={2}
          >
            {title}
          </Text>
          <Text variant="small" tone={isBad ? 'bad' : item.longLabel ? 'caution' : 'muted'}>
            {detail}
          </Text>
        </Fill>
        <Icon name={isBad ? 'alert' : 'edit'} tone={isBad ? 'bad' : 'muted'} size={18} />
      </Touchable>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    marginBottom: SPACE.xs,
    paddingVertical: 6,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  bad: { backgroundColor: colors.badWash },
  leftOut: { backgroundColor: 'transparent' },
  number: { minWidth: 20 * textScale },
}));
