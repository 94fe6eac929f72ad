import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

/** Stands in for the print dialog alone: notes the page's title at each `print()`. */
export const catchPrinting = (context) =>
  context.addInitScript(() => {
    window.print = () => {
      (top.printed ??= []).push(top.document.title);
      dispatchEvent(new Event('afterprint'));
    };
  });

/** Waits for the app to print, then prints the whole page late, as iOS does, and reads the PDF. */
export async function printedSheet(page) {
  await expect.poll(() => page.evaluate(() => window.printed?.length)).toBeGreaterThan(0);
  const title = await page.evaluate(() => window.printed.shift());
  const pdf = await page.pdf({ preferCSSPageSize: true, printBackground: true });
  const { text: pages } = await extractText(new Uint8Array(pdf));
  return { title, pdf, pages, text: pages.join(' ').replace(/\s+/g, ' ') };
}
