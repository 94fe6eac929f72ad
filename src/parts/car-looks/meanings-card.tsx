import { useState, type ReactElement } from 'react';
import { CarPicture } from '@/board/car-picture';
import { Section } from '@/parts/layout-form/form-scroll';
import { Pages } from '@/parts/layout-form/pages';
import { isUnknown, type Corrections, type Meaning } from '@/transfer/looks/looks';
import { Button } from '@/ui/button';
import { Card, Fill } from '@/ui/card';
import { Dialog } from '@/ui/dialog';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles, SPACE, TOUCH } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { nameOfTrait } from '@/wording/cars';
import { quoted } from '@/wording/names';
import { countOf } from '@/wording/numbers';
import type { Trait } from '@/yard/car-looks';
import { LooksPicker } from './looks-picker';

const TITLES = { kind: 'Kinds', colour: 'Colours' };
const SHOWN_AT_FIRST = 6;

const valueOf = ({ text }: Meaning): string => quoted(text.replace(/\s+/g, ' ').slice(0, 60));

function MeaningRow({ meaning, onPress }: { meaning: Meaning; onPress(): void }): ReactElement {
  const { trait, looks, count } = meaning;
  const outcome = isUnknown(meaning) ? 'Not understood' : nameOfTrait(looks, trait);
  const cars = countOf(count, 'car');
  return (
    <Touchable
      label={`${valueOf(meaning)}: ${outcome}, ${cars}`}
      style={useStyles().row}
      onPress={onPress}
    >
      <CarPicture car={looks} width={48} />
      <Fill>
        <Text variant="strong" numberOfLines={2}>
          {valueOf(meaning)}
        </Text>
        <Text variant="small" tone={isUnknown(meaning) ? 'caution' : 'muted'}>
          {outcome} · {cars}
        </Text>
      </Fill>
      <Icon name="edit" tone="muted" size={18} />
    </Touchable>
  );
}

interface MeaningsCardProps {
  trait: Trait;
  meanings: readonly Meaning[];
  onCorrect: (correction: Corrections) => void;
}

/** What each value of an import's kind or colour column became. A tap changes it. */
export function MeaningsCard({
  trait,
  onCorrect,
  ...props
}: MeaningsCardProps): ReactElement | null {
  const meanings = props.meanings.filter((meaning) => meaning.trait === trait);
  const [showsAll, setShowsAll] = useState(false);
  const [open, setOpen] = useState<Meaning>();
  if (meanings.length === 0) return null;
  // A button that hid one row would take as much room as the row.
  const isCut = !showsAll && meanings.length > SHOWN_AT_FIRST + 1;
  return (
    <Card style={{ gap: SPACE.xs }}>
      <Section title={TITLES[trait]} advice="What the file’s words became. Tap one to change it." />
      <Pages
        noun={TITLES[trait]}
        items={isCut ? meanings.slice(0, SHOWN_AT_FIRST) : meanings}
        wanted={undefined}
        renderRow={(meaning) => (
          <MeaningRow key={meaning.id} meaning={meaning} onPress={() => setOpen(meaning)} />
        )}
      />
      {isCut && (
        <Button
          label={`Show all ${meanings.length}`}
          name={`Show all ${countOf(meanings.length, trait)}`}
          icon="expand"
          kind="quiet"
          onPress={() => setShowsAll(true)}
        />
      )}
      {open && (
        <Dialog title={`${valueOf(open)} means`} onClose={() => setOpen(undefined)}>
          <LooksPicker
            trait={trait}
            looks={open.looks}
            onChange={(change) => {
              setOpen(undefined);
              onCorrect({ [open.id]: change[trait] ?? '' });
            }}
          />
        </Dialog>
      )}
    </Card>
  );
}

const useStyles = makeStyles(() => ({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
}));
