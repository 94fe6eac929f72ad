import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CarPicture } from '@/board/car-picture';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { nameOfTrait, TRAIT_NAMES } from '@/wording/cars';
import { CHOICES, type CarLooks, type Trait } from '@/yard/car-looks';

/** In points: the least width of a tile at the usual text size, and the width of its picture. */
const TILES = { kind: { least: 84, picture: 60 }, colour: { least: 68, picture: 44 } };
const MOST_COLUMNS = { kind: 6, colour: 7 };

interface LooksPickerProps {
  trait: Trait;
  /** The other trait goes into every picture, so that each shows the car as it would be. */
  looks: CarLooks;
  /** It stands for several cars that differ in this trait, so nothing is chosen. */
  isMixed?: boolean;
  onChange: (change: CarLooks) => void;
}

/** Every kind or every colour, each as a picture with its name. It is made for a dialog. */
export function LooksPicker({ trait, looks, isMixed, onChange }: LooksPickerProps): ReactElement {
  const styles = useStyles();
  const { least, picture } = TILES[trait];
  const room = useWindowDimensions().width - 2 * SPACE.l;
  const fitting = Math.floor(room / (least * Math.min(useTheme().textScale, 1.4)));
  const width = `${100 / Math.min(fitting, MOST_COLUMNS[trait])}%` as const;
  return (
    <View style={styles.picker}>
      <Text variant="smallStrong" tone="muted" aria-hidden>
        {TRAIT_NAMES[trait]}
      </Text>
      <View role="radiogroup" aria-label={TRAIT_NAMES[trait]} style={styles.tiles}>
        {[undefined, ...CHOICES[trait]].map((value) => {
          const change: CarLooks = { [trait]: value };
          const name = nameOfTrait(change, trait);
          const isChosen = !isMixed && value === looks[trait];
          return (
            <View key={name} style={[styles.cell, { width }]}>
              <Touchable
                role="radio"
                label={name}
                aria-checked={isChosen}
                style={[styles.tile, isChosen && styles.chosen]}
                onPress={() => onChange(change)}
              >
                <CarPicture car={{ ...looks, ...change }} width={picture} />
                <Text variant="bar" style={styles.name}>
                  {name}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picker: { gap: 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  cell: { padding: 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: 5,
    paddingBottom: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    backgroundColor: colors.ground,
  },
  chosen: { borderColor: colors.ink, backgroundColor: colors.cautionWash },
  name: { textAlign: 'center' },
}));
