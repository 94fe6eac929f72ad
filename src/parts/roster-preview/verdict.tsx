import type { ReactElement } from 'react';
import { describeLosses } from '@/transfer/looks/looks';
import { isLikely } from '@/transfer/roster/lengths';
import type { Table } from '@/transfer/roster/outcome';
import { isRepeat, leavingBadRowsOut, numberingRepeats } from '@/transfer/roster/remedies';
import { Button } from '@/ui/button';
import { Banner } from '@/ui/notice';
import { countOf } from '@/wording/numbers';
import { LIMITS } from '@/yard/limits';
import type { Preview } from './use-preview';

function BadRows({ preview, table }: { preview: Preview; table: Table }): ReactElement {
  const { answers, answer } = preview;
  const { rows, settled } = table;
  const bad = rows.filter((row) => row.fate === 'bad');
  const roundable = bad.filter(({ mayRound }) => mayRound).length;
  if (roundable > 0) {
    return (
      <Banner
        mood="caution"
        title={`${countOf(roundable, 'row')} finer than a millimetre`}
        detail="Lengths are kept to one decimal place of a centimetre."
      >
        <Button label="Round them all" kind="primary" onPress={() => answer({ rounds: true })} />
      </Banner>
    );
  }
  return (
    <Banner
      mood="bad"
      title={`${countOf(bad.length, 'row')} cannot be read`}
      detail="Bad rows come first in the list below. Tap one to mend it."
    >
      {settled.subject === 'car' && rows.some(isRepeat) && (
        <Button
          label="Number the repeated labels"
          onPress={() => answer(numberingRepeats(answers, rows))}
        />
      )}
      <Button label="Leave bad rows out" onPress={() => answer(leavingBadRowsOut(answers, rows))} />
    </Banner>
  );
}

/** What will be added, or what stands in the way. A clean file gets no remark. */
export function Verdict({ preview, table }: { preview: Preview; table: Table }): ReactElement {
  const { added, excess } = preview;
  const { subject } = table.settled;
  const countWith = (fate: string): number => table.rows.filter((row) => row.fate === fate).length;
  if (countWith('bad') > 0) return <BadRows preview={preview} table={table} />;
  if (excess > 0) {
    const detail = `A layout holds ${LIMITS[`${subject}s`]} ${subject}s at most. Leave some out.`;
    return <Banner mood="bad" title={`${countOf(excess, subject)} too many`} detail={detail} />;
  }
  const [known, leftOut] = [countWith('known'), countWith('left-out')];
  const odd = added.filter(({ length }) => !isLikely(length, subject)).length;
  const shortened = added.filter(({ fullName }) => fullName).length;
  const losses = describeLosses(table.looks);
  const details = [
    odd > 0 && `${countOf(odd, subject)} of an odd size: check the unit.`,
    known > 0 && `${countOf(known, subject)} already in the layout.`,
    shortened > 0 && `${countOf(shortened, 'label')} shortened, with the full name kept.`,
    ...losses,
    leftOut > 0 && `${countOf(leftOut, 'row')} left out, as marked below.`,
  ];
  return (
    <Banner
      mood={odd + losses.length > 0 ? 'caution' : added.length > 0 ? 'good' : 'muted'}
      title={added.length > 0 ? `${countOf(added.length, subject)} found` : 'Nothing new to add'}
      detail={details.filter(Boolean).join(' ')}
    />
  );
}
