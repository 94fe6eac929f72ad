import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, RADIUS, SPACE } from './theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...props} />;
}

/** Children side by side, centred on one line. */
export function Row({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().row, style]} {...props} />;
}

/** Takes the spare room in a `Row` or a column. */
export function Fill({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useStyles().fill, style]} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    padding: SPACE.m + 2,
    gap: SPACE.s,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  fill: { flex: 1 },
}));
