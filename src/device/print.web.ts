import type { PrintJob } from './print';

let frame: HTMLIFrameElement | undefined;

/**
 * Loads the sheet, and resolves to a function that opens the print dialog on it. Its frame stays
 * until the next, since some browsers print late.
 */
export async function prepareSheet({ html, fileName }: PrintJob): Promise<() => Promise<void>> {
  frame?.remove();
  const sheet = (frame = document.createElement('iframe'));
  sheet.title = 'Switching sheet';
  sheet.tabIndex = -1;
  sheet.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  sheet.srcdoc = html;
  await new Promise((resolve) => {
    sheet.addEventListener('load', resolve);
    document.body.append(sheet);
  });
  return async () => {
    // Browsers name the PDF after the top page.
    const appTitle = document.title;
    document.title = fileName.replace(/\.pdf$/, '');
    sheet.contentWindow?.print();
    document.title = appTitle;
  };
}
