import { formatNumber } from '@/wording/numbers';
import { SCALES, type Scale } from '@/yard/convert';
import type { ColumnUnit } from './roster/answers';

export const UNIT_NAMES: Record<ColumnUnit, string> = {
  cm: 'Centimetres',
  mm: 'Millimetres',
  in: 'Inches',
  ft: 'Prototype feet',
  m: 'Prototype metres',
  'prototype mm': 'Prototype millimetres',
};

export const scaleName = (scale: Scale | 'model'): string =>
  scale === 'model' ? 'Measured on the model' : `${scale} (1:${formatNumber(SCALES[scale])})`;
