import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Form } from '@/parts/layout-form/form-field';
import { FormScroll } from '@/parts/layout-form/form-scroll';
import { SPACE, TOUCH, useIsWide, useTheme } from '@/ui/theme';

/** Of the window's height, so that the chosen track's fields show under the drawing. */
const DRAWING_SHARE = 0.45;
/** The form is never narrower than on a phone, at the usual text size. */
const LEAST_FORM = 390;
const LEAST_DRAWING = 260;
const TOOLS = TOUCH + SPACE.s;

interface DrawingAndFormProps {
  /** Given the most that its picture may be high. */
  drawing(maxHeight: number): ReactElement;
  form: Form;
  /** The part of the form that comes before the drawing. */
  above: ReactNode;
  children: ReactNode;
}

/** The drawing scrolls with the form, or stays in view beside it where there is room. */
export function DrawingAndForm({
  drawing,
  form,
  above,
  children,
}: DrawingAndFormProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const formWidth = Math.max(LEAST_FORM * useTheme().textScale, 0.4 * width);
  const isBeside = useIsWide() && width - formWidth >= LEAST_DRAWING;
  const [paneHeight, setPaneHeight] = useState(height / 2);
  return (
    <View style={styles.both}>
      {isBeside && (
        <View
          style={styles.pane}
          onLayout={({ nativeEvent }) => setPaneHeight(nativeEvent.layout.height)}
        >
          {drawing(Math.max(0, paneHeight - TOOLS))}
        </View>
      )}
      <View style={isBeside ? { width: formWidth } : styles.fill}>
        <FormScroll form={form}>
          {above}
          {!isBeside && drawing(height * DRAWING_SHARE)}
          {children}
        </FormScroll>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, paddingLeft: SPACE.m, overflow: 'hidden' },
  fill: { flex: 1 },
});
