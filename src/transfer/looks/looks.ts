import { countOf } from '@/wording/numbers';
import {
  CHOICES,
  tidyNote,
  TRAITS,
  type CarKind,
  type CarLooks,
  type Trait,
} from '@/yard/car-looks';
import type { Car } from '@/yard/layout';
import { LIMITS } from '@/yard/limits';
import { withSuffix } from '@/yard/names';
import { colourCalled } from './colour-words';
import { kindsInCodes } from './kind-codes';
import { kindInWords } from './kind-words';

/** What a file says of a car, in its own words. */
export type LooksText = Record<Trait | 'note', string>;

/** What the user says a value means, by its meaning's `id`: a kind, a colour, or "" for none. */
export type Corrections = Readonly<Record<string, string>>;

/** What one of a column's values has become. */
export interface Meaning {
  id: string;
  trait: Trait;
  text: string;
  /** Holds its trait alone, or nothing where the value is not understood. */
  looks: CarLooks;
  isCorrected: boolean;
  /** How many cars have it. */
  count: number;
}

/** What became of some cars' values. */
export interface LooksReport {
  /** Those that the app does not understand come first, and then the commonest. */
  meanings: readonly Meaning[];
  /** How many notes were over the limit. */
  cutNotes: number;
}

export interface LooksReader {
  looksOf(text: LooksText): Pick<Car, Trait | 'note'>;
  report(texts: readonly LooksText[]): LooksReport;
}

/** The kind of each of a column's different values. Codes are read in the light of each other. */
export function kindsCalled(texts: readonly string[]): Map<string, CarKind | undefined> {
  const inWords = texts.map(kindInWords);
  const others = texts.filter((_, at) => inWords[at] === undefined);
  const inCodes = kindsInCodes(others);
  return new Map([
    ...texts.map((text, at) => [text, inWords[at] ?? undefined] as const),
    ...others.map((text, at) => [text, inCodes[at]] as const),
  ]);
}

function tally(texts: readonly LooksText[], trait: Trait): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { [trait]: text } of texts) if (text) counts.set(text, (counts.get(text) ?? 0) + 1);
  return counts;
}

const isTooLong = (note: string): boolean =>
  note.length > LIMITS.carNote && Array.from(note).length > LIMITS.carNote;

export const isUnknown = ({ trait, looks, isCorrected }: Meaning): boolean =>
  !looks[trait] && !isCorrected;

/** A sentence for each way in which the cars have less than the file said. */
export function describeLosses({ meanings, cutNotes }: LooksReport): string[] {
  const unknown = TRAITS.flatMap((trait) => {
    const { length } = meanings.filter((each) => each.trait === trait && isUnknown(each));
    return length > 0 ? countOf(length, trait) : [];
  }).join(' and ');
  return [
    ...(unknown ? [`${unknown} not understood, and left plain unless you choose below.`] : []),
    ...(cutNotes > 0 ? [`${countOf(cutNotes, 'note')} cut to ${LIMITS.carNote} characters.`] : []),
  ];
}

/** Reads the kinds, colours and notes of a file's cars. */
export function looksReader(all: readonly LooksText[], corrections: Corrections = {}): LooksReader {
  const colours = [...tally(all, 'colour').keys()];
  const understood = {
    kind: kindsCalled([...tally(all, 'kind').keys()]),
    colour: new Map(colours.map((text) => [text, colourCalled(text)])),
  };
  const idOf = (trait: Trait, text: string): string => `${trait} of ${text}`;
  function looksFrom(trait: Trait, text: string): CarLooks {
    const said = corrections[idOf(trait, text)] ?? understood[trait].get(text);
    return said && CHOICES[trait].includes(said) ? { [trait]: said } : {};
  }
  function meaningsOf(texts: readonly LooksText[], trait: Trait): Meaning[] {
    const isKnown = (text: string): number => Number(Boolean(understood[trait].get(text)));
    return [...tally(texts, trait)]
      .sort(([a, ofA], [b, ofB]) => isKnown(a) - isKnown(b) || ofB - ofA)
      .map(([text, count]) => {
        const id = idOf(trait, text);
        const isCorrected = id in corrections;
        return { id, trait, text, count, isCorrected, looks: looksFrom(trait, text) };
      });
  }
  return {
    looksOf(text) {
      const note = tidyNote(text.note);
      return {
        ...looksFrom('kind', text.kind),
        ...looksFrom('colour', text.colour),
        ...(note && { note: isTooLong(note) ? withSuffix(note, '…', LIMITS.carNote) : note }),
      };
    },
    report: (texts) => ({
      meanings: [...meaningsOf(texts, 'kind'), ...meaningsOf(texts, 'colour')],
      cutNotes: texts.filter(({ note }) => isTooLong(tidyNote(note))).length,
    }),
  };
}
