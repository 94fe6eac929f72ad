import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { FILE_TYPES } from './file-types';
import { outgoingFile } from './files';

export interface PrintJob {
  html: string;
  fileName: string;
  /** In points. */
  page: { width: number; height: number; margin: number };
}

/** Makes a PDF, and resolves to a function that opens the share sheet on it. */
export async function prepareSheet(job: PrintJob): Promise<() => Promise<void>> {
  const { width, height, margin } = job.page;
  // iOS takes its margins from here, and Android from the sheet's own CSS.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Left alone, Android's web view would print at the system's text size.
  const { uri } = await printToFileAsync({ html: job.html, width, height, margins, textZoom: 100 });
  const named = outgoingFile(job.fileName);
  await new File(uri).move(named);
  return () => shareAsync(named.uri, FILE_TYPES.pdf);
}
