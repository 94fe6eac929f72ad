function emsOf(character: string): number {
  if (/[ .,:;'|!iIjl·()]/.test(character)) return 0.32;
  if (/[MWmw@%→✓…]/.test(character) || character > '\u2e7f') return 1.05;
  if (/\d/.test(character)) return 0.66;
  return /[a-z]/.test(character) ? 0.61 : 0.72;
}

const EMS_REMEMBERED = 5000;
const known = new Map<string, number>();

/** A slightly generous guess, so that a drawing can be laid out without measuring any text. */
export function textWidth(text: string, fontSize: number): number {
  let ems = known.get(text);
  if (ems === undefined) {
    if (known.size >= EMS_REMEMBERED) known.clear();
    known.set(text, (ems = Array.from(text).reduce((sum, each) => sum + emsOf(each), 0)));
  }
  return ems * fontSize;
}

/** The largest size, up to `fontSize`, at which the text is no wider than `width`. */
export const sizeToFit = (text: string, fontSize: number, width: number): number =>
  Math.min(fontSize, Math.floor((2 * width) / textWidth(text, 1)) / 2);

/** Cuts from the middle, since the end is where "Freight 1" and "Freight 2" differ. */
export function shortenToFit(text: string, fontSize: number, width: number): string {
  const characters = Array.from(text);
  const end = / (\S{1,5})$/.exec(text)?.[1] ?? characters.slice(-3).join('');
  let shown = text;
  for (let kept = characters.length - end.length - 2; kept > 0; kept--) {
    if (textWidth(shown, fontSize) <= width) break;
    shown = `${characters.slice(0, kept).join('').trim()}…${end.trim()}`;
  }
  return shown;
}
