import type { PrintJob } from './print';

const SHEET_ALONE = `
html, body { height: auto; overflow: visible; background: none; color-scheme: light }
body > :not(#sheet) { display: none !important }
#sheet { display: block }`;

/** A touch before this is the second of a double tap, and the dialog has yet to open. */
const SOONEST_RETURN_MS = 500;

let restorePage: (() => void) | undefined;

/** Makes the page print as the sheet, and returns a function that undoes that. */
function dressAsSheet({ html, fileName, page }: PrintJob): () => void {
  const { head, body } = new DOMParser().parseFromString(html(page.margin), 'text/html');
  const style = document.createElement('style');
  style.media = 'print';
  style.append(head.querySelector('style')!.textContent, SHEET_ALONE);
  const sheet = Object.assign(document.createElement('div'), { id: 'sheet', hidden: true });
  sheet.append(style, ...body.childNodes);
  document.body.append(sheet);
  // Browsers name the PDF after the page.
  const appTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, '');
  return () => {
    sheet.remove();
    document.title = appTitle;
  };
}

/**
 * Resolves to a function that opens the print dialog on the sheet. The page itself is printed:
 * asked to print a frame, Chrome and Firefox on iOS print the app around it.
 */
export async function prepareSheet(job: PrintJob): Promise<() => Promise<void>> {
  restorePage?.();
  const undress = dressAsSheet(job);
  const listening = new AbortController();
  const restore = (restorePage = () => {
    listening.abort();
    restorePage = undefined;
    undress();
  });
  // A phone goes on drawing the page after `afterprint`, so the sheet stays until the user is back.
  const backAt = performance.now() + SOONEST_RETURN_MS;
  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, ({ timeStamp }) => timeStamp > backAt && restore(), {
      capture: true,
      signal: listening.signal,
    });
  }
  return async () => print();
}
