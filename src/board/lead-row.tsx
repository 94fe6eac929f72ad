import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type DimensionValue } from 'react-native';
import { RADIUS } from '@/ui/theme';
import { cm, countOf, formatLength, percent } from '@/wording/numbers';
import { lengthOfCars, type CarId } from '@/yard/layout';
import type { Millimetres } from '@/yard/length';
import { percentOf } from '@/yard/metrics';
import { LEAD, leadUseOf } from '@/yard/one-lead/places';
import type { Rules } from '@/yard/rules';
import { carsOn, type YardState } from '@/yard/state';
import { NONE, type Verdict } from './board-types';
import { GhostCar } from './car-block';
import { CarStrip } from './car-strip';
import { ALWAYS_DRAWN_CARS, CAR_GAP, END_MARGIN, RING, widthOfCars } from './geometry';
import { Backdrop, RowHeader } from './row-header';
import { useScene } from './scene';

interface LeadRowProps {
  rules: Rules;
  state: YardState;
  chosen: readonly CarId[];
  moved: readonly CarId[];
  carried: CarId | undefined;
  peak: Millimetres | undefined;
  verdict: Verdict | undefined;
  prompt: string | undefined;
}

/** The lead as a gauge: the locomotive, any waiting cars, and the chosen cut behind them. */
export function LeadRow(props: LeadRowProps): ReactElement {
  const { rules, state, chosen, moved, carried, peak, verdict, prompt } = props;
  const { layout, geometry, colors, type } = useScene();
  const waiting = carsOn(state, LEAD);
  const coming = chosen.filter((carId) => !waiting.includes(carId));
  const pictured = coming.slice(0, ALWAYS_DRAWN_CARS);
  const use = leadUseOf(layout, rules, state) + lengthOfCars(layout, coming);
  const share = (length: Millimetres): DimensionValue =>
    `${Math.min(100, percentOf(length, layout.leadLength))}%`;
  const inUse = `${formatLength(use)} of ${cm(layout.leadLength)}`;
  const atPeak = peak
    ? `peak ${cm(peak)} (${percent(Math.round(percentOf(peak, layout.leadLength)))})`
    : '';
  const facts = [
    'Lead',
    inUse,
    rules.holdOnLead && `${countOf(waiting.length, 'car')} waiting`,
    atPeak,
  ];
  const locoWidth = 50 * geometry.textScale;
  const stripTop = geometry.headerHeight + RING;

  return (
    <View style={{ height: geometry.topHeight }}>
      <Backdrop trackId={LEAD} />
      <RowHeader
        trackId={LEAD}
        label={facts.filter(Boolean).join(', ')}
        name="Lead"
        figures={atPeak && (!verdict || geometry.isStacked) ? `${inUse} · ${atPeak}` : inUse}
        verdict={verdict}
        left={END_MARGIN}
      />
      <View
        aria-hidden
        style={[
          styles.loco,
          {
            top: stripTop,
            width: locoWidth,
            height: geometry.carHeight,
            backgroundColor: colors.ink,
          },
        ]}
      >
        <Text style={[type.label, { color: colors.onInk }]} allowFontScaling={false}>
          Loco
        </Text>
      </View>
      <CarStrip
        trackId={LEAD}
        carIds={waiting.length > 0 ? waiting : NONE}
        chosen={coming.length < chosen.length ? chosen : NONE}
        moved={moved}
        carried={carried}
        slides={false}
        left={END_MARGIN + locoWidth + CAR_GAP - RING}
        beneath={<Backdrop trackId={LEAD} />}
        extraWidth={widthOfCars(geometry, pictured)}
      >
        <View aria-hidden style={styles.coming}>
          {pictured.map((carId) => (
            <GhostCar key={carId} carId={carId} />
          ))}
        </View>
        {prompt && waiting.length + coming.length === 0 ? (
          <Text
            style={[type.figures, styles.prompt, { width: geometry.width - locoWidth - 40 }]}
            numberOfLines={2}
            allowFontScaling={false}
          >
            {prompt}
          </Text>
        ) : null}
      </CarStrip>
      <View style={[styles.meter, { backgroundColor: colors.well }]}>
        <View
          style={[
            styles.level,
            {
              width: share(use),
              backgroundColor: use > layout.leadLength ? colors.bad : colors.signal,
            },
          ]}
        />
        {peak ? (
          <View style={[styles.peak, { left: share(peak), backgroundColor: colors.ink }]} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  loco: {
    position: 'absolute',
    left: END_MARGIN,
    borderRadius: RADIUS.small,
    borderTopLeftRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  coming: { flexDirection: 'row', pointerEvents: 'none' },
  prompt: { alignSelf: 'center', marginLeft: 8, pointerEvents: 'none' },
  meter: {
    position: 'absolute',
    left: END_MARGIN,
    right: END_MARGIN,
    bottom: 9,
    height: 6,
    borderRadius: 3,
    pointerEvents: 'none',
  },
  level: { height: 6, borderRadius: 3 },
  peak: { position: 'absolute', top: -3, marginLeft: -2, width: 2, height: 12 },
});
