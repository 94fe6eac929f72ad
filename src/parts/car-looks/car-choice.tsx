import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CarPicture } from '@/board/car-picture';
import { Fill } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/screen';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { describeLooks } from '@/wording/cars';
import { isolated } from '@/wording/names';
import { LOCO, type Car } from '@/yard/layout';
import { nameKey } from '@/yard/names';

type ListedCar = Omit<Car, 'length' | 'clearance'>;

const looksOf = (car: ListedCar): string =>
  car.id === LOCO ? 'if it comes too' : describeLooks(car) || 'plain';

/** The cars in whose label, looks or note every word is found. A label's spaces may be left out. */
export function carsMatching<Listed extends ListedCar>(
  cars: readonly Listed[],
  search: string,
): readonly Listed[] {
  const words = nameKey(search).split(/\s+/);
  return cars.filter((car) => {
    const looks = car.id === LOCO ? '' : looksOf(car);
    const text = nameKey([car.label.replace(/\s/g, ''), car.fullName, looks, car.note].join(' '));
    return words.every((word) => text.includes(word));
  });
}

interface CarChoiceProps {
  car: ListedCar;
  isChosen: boolean;
  /** Shown for a tick, where the order of choosing counts. */
  place?: number;
  warning?: string;
  onToggle: (id: string) => void;
}

/** A car with its picture, in a list from which several are chosen. */
export const CarChoice = memo(function CarChoice(props: CarChoiceProps): ReactElement {
  const { car, isChosen, place, warning, onToggle } = props;
  const styles = useStyles();
  const label = isolated(car.label.trim()) || 'No label';
  return (
    <Column>
      <Touchable
        role="checkbox"
        label={[label, looksOf(car), place && `number ${place}`, warning]
          .filter(Boolean)
          .join(', ')}
        aria-checked={isChosen}
        style={[styles.car, isChosen && styles.chosen]}
        onPress={() => onToggle(car.id)}
      >
        <View style={[styles.mark, place ? styles.place : null]}>
          {place ? (
            <Text variant="barStrong" tone="onSignal">
              {place}
            </Text>
          ) : (
            <Icon name={isChosen ? 'ticked' : 'unticked'} tone={isChosen ? 'ink' : 'muted'} />
          )}
        </View>
        <CarPicture car={car} width={48} />
        <Fill>
          <Text variant="strong">{label}</Text>
          <Text variant="small" tone={warning ? 'bad' : 'muted'} numberOfLines={1}>
            {[warning, looksOf(car), car.note].filter(Boolean).join(' · ')}
          </Text>
        </Fill>
      </Touchable>
    </Column>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  car: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    marginBottom: SPACE.xs,
    paddingVertical: 6,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.cautionWash },
  mark: { minWidth: 24, minHeight: 24, alignItems: 'center', justifyContent: 'center' },
  place: { borderRadius: RADIUS.round, backgroundColor: colors.signal },
}));
