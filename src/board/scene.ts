import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { PinchGesture } from 'react-native-gesture-handler';
import { BADGE_SIZE, FONT_SIZE, type Sizes } from '@/drawing/sizes';
import type { Ground } from '@/drawing/paints';
import { FONT } from '@/ui/fonts';
import { LETTERING, liveryFor, type Palette } from '@/ui/palette';
import { font } from '@/ui/text';
import type { Theme } from '@/ui/theme';
import { badgesOf } from '@/wording/badges';
import type { CarId, Layout, TrackId } from '@/yard/layout';
import { placeOf, placesOf } from '@/yard/rules';
import { targetsByCar, type Target } from '@/yard/target';
import type { Gestures } from './use-gestures';

/** What stands for a track: on its plate, and over each car that is bound for it. */
export interface Badge {
  mark: string;
  colour: string;
}

/** All that the parts of a board share, and that no move changes. */
export interface Scene {
  layout: Layout;
  targets: ReadonlyMap<CarId, Target>;
  badges: ReadonlyMap<TrackId, Badge>;

  sizes: Sizes;
  colors: Palette;
  ground: Ground;
  type: Record<'name' | 'figures' | 'caption' | 'badge', TextStyle>;
}

/** A place that is no track goes by its name. */
export function badgesFor(layout: Layout): Map<TrackId, Badge> {
  const marks = badgesOf(layout.tracks);
  const ids = new Set([...layout.tracks.map(({ id }) => id), ...placesOf(layout)]);
  return new Map(
    [...ids].map((id, index) => [
      id,
      { mark: marks.get(id) ?? placeOf(layout, id).name, colour: liveryFor(index) },
    ]),
  );
}

export const groundOf = ({ isDark }: Theme): Ground => (isDark ? 'dark' : 'light');

export function makeScene(
  layout: Layout,
  targets: readonly Target[],

  sizes: Sizes,
  theme: Theme,
): Scene {
  const { colors } = theme;
  const { text, captionHeight } = sizes;
  const badgeSize = Math.round(BADGE_SIZE * text);
  const type = StyleSheet.create({
    name: { ...font(FONT.bold, FONT_SIZE.name, text), color: colors.ink },
    figures: { ...font(FONT.regular, FONT_SIZE.figures, text), color: colors.muted },
    caption: {
      position: 'absolute',
      bottom: 0,
      fontFamily: FONT.bold,
      fontSize: FONT_SIZE.caption * text,
      lineHeight: captionHeight - 2,
      color: colors.ink,
    },
    badge: {
      minWidth: badgeSize,
      paddingHorizontal: 2,
      borderRadius: badgeSize / 2,

      fontFamily: FONT.bold,
      fontSize: FONT_SIZE.badge * text,
      lineHeight: badgeSize,
      textAlign: 'center',
      color: LETTERING,
    },
  });
  return {
    layout,
    targets: targetsByCar(targets),
    badges: badgesFor(layout),

    sizes,
    colors,
    ground: groundOf(theme),
    type,
  };
}

export const SceneContext = createContext<Scene | null>(null);
/** Null on a board that is only for looking at. */
export const GesturesContext = createContext<Gestures | null>(null);

/** A drag on a car must not shut out the pinch that it may turn out to be half of. */
export const PinchContext = createContext<PinchGesture | undefined>(undefined);

export function useScene(): Scene {
  const scene = use(SceneContext);
  if (!scene) throw new Error('A part of the board was drawn outside it');
  return scene;
}
