import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { FILE_TYPES } from './file-types';
import { freshFolder, outgoingFile } from './files';

export interface PrintJob {
  /** The document, with this much margin in its own CSS. */
  html: (margin: number) => string;
  fileName: string;
  /** In points. */
  page: { width: number; height: number; margin: number };
}

/** Makes a PDF, and resolves to a function that opens the share sheet on it. */
export async function prepareSheet(job: PrintJob): Promise<() => Promise<void>> {
  const { width, height, margin } = job.page;
  freshFolder('Print');
  const { base64 } = await printToFileAsync({
    // Android has only the CSS margin. iOS has `margins`, and newer versions add the CSS one to it.
    html: job.html(Platform.OS === 'ios' ? 0 : margin),
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    width,
    height,
    // Left alone, Android's web view would print at the system's text size.
    textZoom: 100,
    // Android's own file lies outside the folders that Expo Go lets an app read.
    base64: true,
  });
  const named = outgoingFile(job.fileName);
  await named.write(base64!, { encoding: 'base64' });
  return () => shareAsync(named.uri, FILE_TYPES.pdf);
}
