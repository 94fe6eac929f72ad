import { Children, type ReactElement, type ReactNode } from 'react';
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

/** Controls in even columns, as many as the width and the text size allow. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 125 * textScale },
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    padding: SPACE.m + 2,
    gap: SPACE.s,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  fill: { flex: 1 },
}));
