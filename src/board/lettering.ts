import { trackOf, type Layout } from '@/yard/layout';
import type { Target } from '@/yard/target';

function emsOf(character: string): number {
  if (/[ .,:;'|!iIjl1·]/.test(character)) return 0.36;
  if (/[MWmw@%→✓…]/.test(character) || character > '\u2e7f') return 1.05;
  return /[a-z]/.test(character) ? 0.61 : 0.71;
}

/** A slightly generous guess, so that the board can be laid out without measuring any text. */
export const textWidth = (text: string, fontSize: number): number =>
  Array.from(text).reduce((ems, character) => ems + emsOf(character), 0) * fontSize;

/** Keeps the end, since that is where "Freight 1" and "Freight 2" differ. */
function abbreviate(name: string): string {
  const characters = Array.from(name);
  if (characters.length <= 9) return name;
  return `${characters.slice(0, 5).join('').trim()}…${characters.slice(-3).join('').trim()}`;
}

/** The line under a car's label: "→ B · 2", or "✓ B · 2" once it is there. */
export function targetLettering(layout: Layout, target: Target, isMet: boolean): string {
  const order = target.order === null ? '' : ` · ${target.order}`;
  return `${isMet ? '✓' : '→'} ${abbreviate(trackOf(layout, target.trackId).name)}${order}`;
}
