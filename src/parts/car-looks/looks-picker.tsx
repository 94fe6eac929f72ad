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

interface LooksTilesProps {
  label: string;
  trait: Trait;
  role: 'radio' | 'checkbox';
  choices: readonly (string | undefined)[];
  looks?: CarLooks;
  isChosen: (choice: string | undefined) => boolean;
  onPress: (change: CarLooks) => void;
}

/** Kinds or colours, each as a picture with its name. It is made for a dialog. */
export function LooksTiles(props: LooksTilesProps): ReactElement {
  const { label, trait, role, choices, looks, isChosen, onPress } = props;
  const styles = useStyles();
  const { least, picture } = TILES[trait];
  const room = useWindowDimensions().width - 2 * SPACE.l;
  const fitting = Math.floor(room / (least * Math.min(useTheme().textScale, 1.4)));
  const width = `${100 / Math.min(fitting, MOST_COLUMNS[trait])}%` as const;
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.tiles}>
      {choices.map((value) => {
        const change: CarLooks = { [trait]: value };
        const name = nameOfTrait(change, trait);
        return (
          <View key={name} style={[styles.cell, { width }]}>
            <Touchable
              role={role}
              label={name}
              aria-checked={isChosen(value)}
              style={[styles.tile, isChosen(value) && styles.chosen]}
              onPress={() => onPress(change)}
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
  );
}

/** One of every kind or every colour, or none. */
export function LooksPicker({ trait, looks, isMixed, onChange }: LooksPickerProps): ReactElement {
  return (
    <View style={useStyles().picker}>
      <Text variant="smallStrong" tone="muted" aria-hidden>
        {TRAIT_NAMES[trait]}
      </Text>
      <LooksTiles
        label={TRAIT_NAMES[trait]}
        role="radio"
        choices={[undefined, ...CHOICES[trait]]}
        {...{ trait, looks }}
        isChosen={(value) => !isMixed && value === looks[trait]}
        onPress={onChange}
      />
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
