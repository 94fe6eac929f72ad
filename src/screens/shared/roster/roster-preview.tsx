import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { PreviewRow } from '@/transfer/roster/preview';
import { Button } from '@/ui/button';
import { Banner } from '@/ui/notice';
import { Column } from '@/ui/screen';
import { SPACE } from '@/ui/theme';
import { countOf } from '@/wording/numbers';
import { isPrototype } from '@/yard/convert';
import { LIMITS } from '@/yard/limits';
import { ColumnChoices } from './column-choices';
import { MendDialog } from './mend-dialog';
import { RowItem } from './preview-row';
import type { Preview } from './use-preview';

/** No model car is this long, in millimetres. */
const IMPLAUSIBLE = 1200;

function Verdict({ preview }: { preview: Preview }): ReactElement {
  const { choices, choose, rows, badRows, cars, excess } = preview;
  if (badRows.length > 0 && (!choices.unit || (isPrototype(choices.unit) && !choices.scale))) {
    return (
      <Banner
        mood="caution"
        title={`Choose the ${choices.unit ? 'scale' : 'unit'} of the lengths`}
      />
    );
  }
  if (badRows.length > 0) {
    const leftOut = new Set([...choices.leftOut, ...badRows.map(({ row }) => row.number)]);
    return (
      <Banner
        mood="bad"
        title={`${countOf(badRows.length, 'row')} cannot be read`}
        detail="Bad rows come first in the list below. Tap one to mend it."
      >
        <Button label="Leave bad rows out" onPress={() => choose({ leftOut })} />
      </Banner>
    );
  }
  if (excess > 0) {
    const detail = `A layout holds ${LIMITS.cars} cars at most. Leave some out.`;
    return <Banner mood="bad" title={`${countOf(excess, 'car')} too many`} detail={detail} />;
  }
  const leftOut = rows.length - cars.length;
  const shortened = rows.filter(({ longLabel }) => longLabel).length;
  const isLong = cars.some(({ length }) => length > IMPLAUSIBLE);
  const details = [
    isLong && 'Some are very long: check the unit.',
    shortened > 0 && `${countOf(shortened, 'label')} shortened to ${LIMITS.carLabel} characters.`,
    leftOut > 0 && `${countOf(leftOut, 'row')} left out, as marked below.`,
    'Tap a row to change it.',
  ];
  return (
    <Banner
      mood={isLong || shortened > 0 ? 'caution' : 'good'}
      title={`${countOf(cars.length, 'car')} found`}
      detail={details.filter(Boolean).join(' ')}
    />
  );
}

/** Every row of a spreadsheet as it will be stored. `children` go above it. */
export function RosterPreview(props: { preview: Preview; children?: ReactNode }): ReactElement {
  const { preview, children } = props;
  const [mending, setMending] = useState<PreviewRow>();
  const header = (
    <Column style={{ gap: SPACE.m, paddingBottom: SPACE.m }}>
      <Verdict preview={preview} />
      {children}
      <ColumnChoices preview={preview} />
    </Column>
  );
  return (
    <>
      <FlatList
        data={[...preview.badRows, ...preview.rows.filter((row) => row.car || row.isLeftOut)]}
        keyExtractor={({ row }) => String(row.number)}
        renderItem={({ item }) => <RowItem item={item} onPress={() => setMending(item)} />}
        ListHeaderComponent={header}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
      />
      {mending && (
        <MendDialog preview={preview} item={mending} onClose={() => setMending(undefined)} />
      )}
    </>
  );
}
