import { useState, type ReactElement } from 'react';
import { ScaleSelect, unitOptions } from '@/parts/roster-preview/measure-choice';
import type { Railway } from '@/transfer/jmri/railway';
import { scaleName, UNIT_NAMES } from '@/transfer/measure-names';
import { Grid } from '@/ui/card';
import { Banner } from '@/ui/notice';
import { Select } from '@/ui/select';
import { listOf } from '@/wording/names';

type Stated = Pick<Railway, 'unit' | 'scale'>;

interface JmriMeasure extends Stated {
  /** What the files say, where that replaced something picked by hand. */
  overruled: string[];
  pick(change: Partial<Stated>): void;
}

/** What the user picked holds until a file is added that says otherwise. */
export function useJmriMeasure(railway: Stated): JmriMeasure {
  const [{ picked, over }, setPicked] = useState({ picked: railway, over: railway });
  const latest = <Key extends keyof Stated>(key: Key): Stated[Key] =>
    railway[key] === over[key] ? picked[key] : (railway[key] ?? picked[key]);
  const [unit, scale] = [latest('unit'), latest('scale')];
  return {
    unit,
    scale,
    overruled: [
      ...(unit && picked.unit && unit !== picked.unit ? [UNIT_NAMES[unit].toLowerCase()] : []),
      ...(scale && picked.scale && scale !== picked.scale ? [scaleName(scale)] : []),
    ],
    pick: (change) => setPicked({ picked: { unit, scale, ...change }, over: railway }),
  };
}

export const JmriMeasureChoice = ({ unit, scale, overruled, pick }: JmriMeasure): ReactElement => (
  <>
    <Grid>
      <Select
        label="Unit"
        options={unitOptions(['ft', 'm'])}
        value={unit ?? undefined}
        onChange={(chosen) => pick({ unit: chosen })}
      />
      <ScaleSelect value={scale} onChange={(chosen) => pick({ scale: chosen })} />
    </Grid>
    {overruled.length > 0 && (
      <Banner mood="caution" title={`Changed to ${listOf(overruled)}, as Operations.xml says.`} />
    )}
  </>
);
