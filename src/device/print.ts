import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface PrintJob {
  html: string;
  fileName: string;
  /** In points. */
  page: { width: number; height: number; margin: number };
}

/** Makes a PDF and opens the share sheet. A cancelled share resolves like any other. */
export async function printSheet({ html, fileName, page }: PrintJob): Promise<void> {
  const { width, height, margin } = page;
  // iOS takes its margins from here, and Android from the sheet's own CSS.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins });
  const named = new File(Paths.cache, fileName);
  if (named.exists) named.delete();
  await new File(uri).move(named);
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
