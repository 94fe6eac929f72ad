import type { IconName } from '@/ui/icon';
import type { TopicId } from './contents';

/** Its parts show in this order. In any of them, `**` goes round words that the app itself shows. */
export interface Section {
  heading: string;
  text?: string;
  /** A numbered list. */
  steps?: readonly string[];
  /** A bulleted list. */
  points?: readonly string[];
}

/** A page of Help, and a chapter of docs/manual.md. */
export interface Topic {
  /** Its heading in the list of contents. */
  part: 'First steps' | 'Your yard' | 'Planning' | 'At the layout' | 'Good to know';
  title: string;
  icon: IconName;
  summary: string;
  sections: readonly Section[];
  related: readonly TopicId[];
}

export interface Phrase {
  words: string;
  /** The name of a control, or other words that the app shows. */
  isLabel: boolean;
}

export const phrasesOf = (text: string): Phrase[] =>
  text.split('**').map((words, index) => ({ words, isLabel: index % 2 === 1 }));
