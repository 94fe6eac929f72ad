import type { ReactElement } from 'react';
import { CarPicture } from '@/board/car-picture';
import type { Subject } from '@/transfer/roster/answers';
import type { PreviewRow } from '@/transfer/roster/preview';
import { Fill } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/screen';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { describeLooks } from '@/wording/cars';
import { carMeasurements, quoted } from '@/wording/names';
import { cm } from '@/wording/numbers';

const FIELD_NAMES = { label: 'Label: ', length: 'Length: ', clearance: 'Clearance: ', row: '' };

function wordsFor(item: PreviewRow, subject: Subject): [title: string, detail: string] {
  const cells = item.row.cells.join(' | ').slice(0, 80);
  switch (item.fate) {
    case 'heading':
      return [cells, 'Headings'];
    case 'left-out':
      return [cells, 'Left out'];
    case 'known':
      return [item.car.label, 'Already in the layout'];
    case 'added': {
      const { label, length, fullName, note } = item.car;
      const size = subject === 'car' ? carMeasurements(item.car) : cm(length);
      const looks = [describeLooks(item.car), note && quoted(note)].filter(Boolean).join(' · ');
      const lines = [fullName ? `${size} · shortened from ${fullName.slice(0, 60)}` : size, looks];
      return [label, lines.filter(Boolean).join('\n')];
    }
    case 'bad': {
      const causes = Object.entries(item.faults).map(
        ([field, cause]) => `${FIELD_NAMES[field as keyof typeof FIELD_NAMES]}${cause}`,
      );
      return [cells, causes.join('. ')];
    }
  }
}

interface RowItemProps {
  item: PreviewRow;
  subject: Subject;
  /** The file gives kinds or colours. */
  hasPicture: boolean;
  onPress: () => void;
}

export function RowItem({ item, subject, hasPicture, onPress }: RowItemProps): ReactElement {
  const styles = useStyles();
  const [title, detail] = wordsFor(item, subject);
  const isBad = item.fate === 'bad';
  const isLeftOut = !isBad && item.fate !== 'added';
  return (
    <Column>
      <Touchable
        label={`Row ${item.row.number}: ${title}, ${detail}`}
        style={[styles.row, isBad && styles.bad, isLeftOut && styles.leftOut]}
        onPress={onPress}
      >
        <Text variant="small" tone="muted" style={styles.number}>
          {item.row.number}
        </Text>
        {item.fate === 'added' && hasPicture && <CarPicture car={item.car} width={44} />}
        <Fill>
          <Text
            variant={item.fate === 'added' ? 'strong' : 'body'}
            tone={isLeftOut ? 'muted' : 'ink'}
            numberOfLines={2}
          >
            {title}
          </Text>
          <Text variant="small" tone={isBad ? 'bad' : 'muted'}>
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
