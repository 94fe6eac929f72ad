/** Conditions to follow a WHERE clause, with the values of their parameters. */
export interface Filter {
  sql: string;
  values: (string | number)[];
}

const COLUMNS = new Map([
  ['_deleted', 'deleted'],
  ['layoutId', 'layout_id'],
]);

/** The part of a Mango selector that the index can answer. `isExact` when that is all of it. */
export function filterFor(selector: object): Filter & { isExact: boolean } {
  const filter = { sql: '', values: [] as Filter['values'], isExact: true };
  for (const [field, condition] of Object.entries(selector)) {
    const column = COLUMNS.get(field);
    const value: unknown = condition?.$eq;
    const isIndexed = column && (typeof value === 'string' || typeof value === 'boolean');
    if (isIndexed) {
      filter.sql += ` AND ${column} = ?`;
      filter.values.push(typeof value === 'string' ? value : Number(value));
    }
    if (!isIndexed || Object.keys(condition).length > 1) filter.isExact = false;
  }
  return filter;
}
