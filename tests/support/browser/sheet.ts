import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

/** Stands in for the print dialog alone: notes the document that each `print()` was called on. */
export const catchPrinting = (context) =>
  context.addInitScript(() => {
    window.print = () => {
      (top.printed ??= []).push(`<!doctype html>${document.documentElement.outerHTML}`);
      dispatchEvent(new Event('afterprint'));
    };
  });

/** Waits for the app to print, makes a real PDF of that document and reads its text back. */
export async function printedSheet(page) {
  await expect.poll(() => page.evaluate(() => window.printed?.length)).toBeGreaterThan(0);
  const html = await page.evaluate(() => window.printed.shift());
  const paper = await page.context().newPage();
  await paper.setContent(html);
  const pdf = await paper.pdf({ preferCSSPageSize: true, printBackground: true });
  await paper.close();
  await page.bringToFront();
  const { text: pages } = await extractText(new Uint8Array(pdf));
  return { html, pdf, pages, text: pages.join(' ').replace(/\s+/g, ' ') };
}
