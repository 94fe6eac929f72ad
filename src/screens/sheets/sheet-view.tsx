import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export const SheetView = ({ html }: { html: string }): ReactElement => (
  <WebView source={{ html }} originWhitelist={['*']} javaScriptEnabled={false} />
);
