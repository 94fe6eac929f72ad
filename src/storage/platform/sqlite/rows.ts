import type { RxDocumentData } from 'rxdb/plugins/core';
import * as v from 'valibot';

/** Beside its document, a row repeats the fields by which it is found. */
export interface Row {
  id: string;
  layout_id: string | null;
  deleted: number;
  data: string;
}

/** Named outright, since one bit changes a value's type, or the case of a column's stored name. */
export const ROW_COLUMNS =
  'id AS id, layout_id AS layout_id, deleted AS deleted, CAST(data AS TEXT) AS data';

const Json = v.fallback(v.pipe(v.string(), v.parseJson()), undefined);

const Document = v.object({
  id: v.string(),
  layoutId: v.optional(v.string()),
  _deleted: v.boolean(),
  _rev: v.pipe(v.string(), v.regex(/^\d+-/)),
  _meta: v.object({ lwt: v.number() }),
});

const salvage = (data: string, field: string): unknown =>
  v.parse(Json, new RegExp(String.raw`"${field}":("(?:[^"\\]|\\.)*")`).exec(data)?.[1]);

/** Stands in for a document that cannot be read. It fails its checksum, and can be written over. */
const standIn = ({ id, layout_id, deleted, data }: Row): object => ({
  id,
  layoutId: layout_id ?? undefined,
  name: salvage(data, 'name'),
  generation: salvage(data, 'generation'),
  checksum: -1,
  _deleted: deleted === 1,
  _rev: '1-damaged',
  _meta: { lwt: 1 },
  _attachments: {},
});

/** Never throws, so that one bad row does not fail the query that meets it. */
export function documentIn<Doc>(row: Row): RxDocumentData<Doc> {
  const document = v.parse(Json, row.data);
  const agrees =
    v.is(Document, document) &&
    document.id === row.id &&
    (document.layoutId ?? null) === row.layout_id &&
    Number(document._deleted) === row.deleted;
  return (agrees ? document : standIn(row)) as RxDocumentData<Doc>;
}
