/**
 * What a spreadsheet would run. The export puts an apostrophe before it, and also before a label
 * that only looks guarded, so that taking one off always gives the label back.
 */
export const FORMULA = /^'*[=+\-@＝＋－＠]/;

const TEXT_FORMULA = /^="(.*)"$/;

/** Undoes that guard, and the `="000001"` with which others keep leading zeros. */
export function unguard(cell: string): string {
  if (cell.startsWith("'") && FORMULA.test(cell)) return cell.slice(1);
  return TEXT_FORMULA.exec(cell)?.[1] ?? cell;
}
