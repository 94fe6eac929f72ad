import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { FONT } from '@/ui/fonts';
import { LETTERING, liveryFor, UNPAINTED, type Palette } from '@/ui/palette';
import { font } from '@/ui/text';
import type { Theme } from '@/ui/theme';
import type { CarId, Layout, TrackId } from '@/yard/layout';
import type { Target } from '@/yard/target';
import { FONT_SIZE, measureBoard, type Geometry } from './geometry';
import type { Hand } from './use-hand';

/** All that the parts of a board share, and that no move changes. */
export interface Scene {
  layout: Layout;
  targets: ReadonlyMap<CarId, Target>;
  needsReview?: boolean;
  geometry: Geometry;
  colors: Palette;
  type: Record<'label' | 'target' | 'name' | 'figures', TextStyle>;
  liveryOf(trackId: TrackId | undefined): string;
}

export function makeScene(
  layout: Layout,
  targetList: readonly Target[],
  width: number,
  { colors, textScale }: Theme,
): Scene {
  const targets = new Map(targetList.map((target) => [target.carId, target]));
  const geometry = measureBoard(layout, targets, width, textScale);
  const liveries = new Map<TrackId | undefined, string>(
    layout.tracks.map(({ id }, index) => [id, liveryFor(index)]),
  );
  const scale = geometry.textScale;
  const type = StyleSheet.create({
    label: { ...font(FONT.bold, FONT_SIZE.label, scale), color: LETTERING },
    target: { ...font(FONT.strong, FONT_SIZE.target, scale), color: LETTERING },
    name: { ...font(FONT.bold, FONT_SIZE.header, scale), color: colors.ink },
    figures: { ...font(FONT.regular, FONT_SIZE.header - 0.5, scale), color: colors.muted },
  });
  const liveryOf: Scene['liveryOf'] = (trackId) => liveries.get(trackId) ?? UNPAINTED;
  return { layout, targets, geometry, colors, type, liveryOf };
}

export const SceneContext = createContext<Scene | null>(null);
/** Null on a board that is only for looking at. */
export const HandContext = createContext<Hand | null>(null);

export function useScene(): Scene {
  const scene = use(SceneContext);
  if (!scene) throw new Error('A part of the board was drawn outside it');
  return scene;
}
