// React Native Web runs a dozen hooks and sorts through a hundred props for each View and Text.
// These are bare elements, unless they are given a prop that needs all that.
import type { ReactElement } from 'react';
import { Text as FullText, View as FullView, type TextProps, type ViewProps } from 'react-native';
import { BASE, cssStyles, styled } from './web-style';

const areAttributes = (props: object): boolean =>
  Object.keys(props).every((name) => name === 'role' || name.startsWith('aria-'));

export function View(props: ViewProps): ReactElement {
  const { style, children, accessible, ...rest } = props;
  if (!areAttributes(rest)) return <FullView {...props} />;
  return (
    <div {...(rest as object)} {...styled(BASE.leanView$raw, style)}>
      {children}
    </div>
  );
}

export function Text(props: TextProps): ReactElement {
  const { style, children, numberOfLines = 0, allowFontScaling, ellipsizeMode, ...rest } = props;
  if (Object.keys(rest).length > 0) return <FullText {...props} />;
  const lines =
    numberOfLines > 1
      ? [styles.lines, { WebkitLineClamp: numberOfLines }]
      : numberOfLines === 1 && styles.line;
  return (
    <div dir="auto" {...styled(BASE.leanText$raw, lines, style)}>
      {children}
    </div>
  );
}

const styles = cssStyles({
  line: { maxWidth: '100%', overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' },
  lines: {
    maxWidth: '100%',
    overflow: 'clip',
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
  },
});
