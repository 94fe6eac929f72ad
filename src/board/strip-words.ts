import type { TextStyle } from 'react-native';
import { shortenToFit, textWidth } from '@/drawing/text-width';
import { FONT } from '@/ui/fonts';
import { font } from '@/ui/text';
import type { Theme } from '@/ui/theme';
import { isolated, trackName } from '@/wording/names';
import { carOf, trackOf, type CarId, type Layout } from '@/yard/layout';
import { spotIndexOf, targetsByCar, type Target } from '@/yard/target';

const TEXT = { size: 11, mostScale: 1.4, gap: 6, mostEms: 10 };

/** The type under the cars of a strip. */
export const stripFont = ({ textScale }: Theme): TextStyle =>
  font(FONT.bold, TEXT.size, textScale, TEXT.mostScale);

/** "2", "block 2" or "Door 1". */
function placeOnTrack(layout: Layout, target: Target, fontSize: number): string | undefined {
  const spot = spotIndexOf(layout, target);
  if (spot < 0) return target.block ? `block ${target.block}` : target.order?.toString();
  const { name } = trackOf(layout, target.trackId).spots![spot]!;
  return isolated(shortenToFit(name, fontSize, (TEXT.mostEms / 2) * fontSize));
}

/** What a strip writes under a car, and the width that it takes. */
export function wordsUnder(
  layout: Layout,
  targets: readonly Target[],
  carId: CarId,
  fontSize: number,
): { label: string; bound: string; width: number } {
  const { label } = carOf(layout, carId);
  const target = targetsByCar(targets).get(carId);
  const place = target && placeOnTrack(layout, target, fontSize);
  const ending = place ? ` · ${place}` : '';
  const name = target ? trackName(layout, target.trackId) : 'no target';
  const bound =
    shortenToFit(name, fontSize, TEXT.mostEms * fontSize - textWidth(ending, fontSize)) + ending;
  const words = Math.max(textWidth(label, fontSize), 0.9 * textWidth(bound, fontSize));
  return { label, bound, width: Math.ceil(words + TEXT.gap) };
}
