import { useEffect, useState } from 'react';
import * as v from 'valibot';
import type { Sheet } from '@/transfer/files';
import { Answers } from '@/transfer/roster/answers';
import { outcomeOf, type Destination, type Outcome } from '@/transfer/roster/outcome';
import type { KnownScale } from '@/transfer/roster/questions';
import { keepDraft, loadDraft } from '@/parts/drafts/drafts';

const KEY = 'roster-answers';
/** Answers with typing in them are kept for one source, and come back when it is chosen again. */
const Kept = v.object({ source: v.string(), answers: Answers });
const hasTyping = ({ lengths, mends, corrections }: Answers): boolean =>
  Boolean(lengths ?? mends ?? corrections);

export interface Source {
  /** The same for the same file, or the same pasted rows. */
  id: string;
  sheets: readonly Sheet[];
}

export interface Preview extends Outcome {
  sheets: readonly Sheet[];
  destination: Destination;
  answers: Answers;
  answer(change: Answers): void;
  /** Answers the question on show, in a way that `back` can take back. */
  reply(change: Answers): void;
  back?: () => void;
  /** Whether the user has typed something that leaving would lose. */
  hasTyping: boolean;
  forget(): void;
}

export function usePreview(
  { id: source, sheets }: Source,
  destination: Destination,
  scales: readonly KnownScale[],
): Preview {
  const [first] = useState(() => {
    const kept = loadDraft(KEY, Kept);
    return kept?.source === source ? kept.answers : {};
  });
  const [answers, setAnswers] = useState(first);
  const [earlier, setEarlier] = useState<readonly Answers[]>([]);
  useEffect(() => {
    if (answers !== first) keepDraft(KEY, hasTyping(answers) ? { source, answers } : undefined);
  }, [answers, first, source]);
  const outcome = outcomeOf(sheets, answers, destination, scales);
  // Columns and rows go by their numbers, which mean nothing on another sheet.
  const answer = (change: Answers): void =>
    setAnswers((old) => (change.sheet === undefined ? { ...old, ...change } : change));
  const previous = earlier[earlier.length - 1];
  return {
    ...outcome,
    sheets,
    destination,
    answers,
    answer,
    reply(change) {
      setEarlier([...earlier, answers]);
      answer(change);
    },
    back:
      previous &&
      (() => {
        setEarlier(earlier.slice(0, -1));
        setAnswers(previous);
      }),
    hasTyping: hasTyping(answers),
    forget: () => keepDraft(KEY, undefined),
  };
}
