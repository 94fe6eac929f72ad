import {
  ensureNotFalsy,
  normalizeMangoQuery,
  prepareQuery,
  getWrittenDocumentsFromBulkWriteResponse,
  type BulkWriteRow,
  type PreparedQuery,
  type RxDocumentData,
  type RxStorageInstance,
} from 'rxdb/plugins/core';

export type Stored<Doc> = RxDocumentData<Doc>;

/** Differs after every write, even one that follows a delete and a purge. */
export const versionOf = ({ _rev, _meta }: Stored<unknown>): string => `${_rev}@${_meta.lwt}`;

const BLANK = { _deleted: false, _attachments: {}, _rev: '', _meta: { lwt: 1 } };

/**
 * A collection, read and written below RxDB's query and document caches. Those can lag behind
 * another tab, keep a failed query failing, and hold on to every generation ever read.
 */
export class Collection<Doc extends { id: string }> {
  private readonly instance: RxStorageInstance<Doc, unknown, unknown>;
  private readonly writer: string;

  /** `writer` marks this tab's change events. */
  constructor(instance: RxStorageInstance<Doc, unknown, unknown>, writer: string) {
    this.instance = instance;
    this.writer = writer;
  }

  get(ids: readonly string[]): Promise<Stored<Doc>[]> {
    return this.instance.findDocumentsById([...ids], false);
  }

  async one(id: string): Promise<Stored<Doc> | undefined> {
    return (await this.get([id]))[0];
  }

  async find(where: { layoutId?: string } = {}): Promise<Stored<Doc>[]> {
    return (await this.instance.query(this.prepare(where))).documents;
  }

  async count(where: { layoutId?: string; _deleted?: boolean } = {}): Promise<number> {
    return (await this.instance.count(this.prepare(where))).count;
  }

  /** Writes over `previous`, and rejects if that is no longer what is stored. */
  async put(document: Doc, previous?: Stored<Doc>): Promise<Stored<Doc>> {
    const [written] = await this.write([{ document: { ...document, ...BLANK }, previous }]);
    return ensureNotFalsy(written);
  }

  /** One transaction. Left to itself, RxDB would write over tombstones in a second one. */
  async insert(documents: readonly Doc[]): Promise<Stored<Doc>[]> {
    const ids = documents.map(({ id }) => id);
    const present = await this.instance.findDocumentsById(ids, true);
    const taken = present.find(({ _deleted }) => !_deleted);
    if (taken) throw new Error(`Something with the id ${taken.id} is already stored`);
    const tombstones = new Map(present.map((document) => [document.id, document]));
    return this.write(
      documents.map((document) => ({
        document: { ...document, ...BLANK },
        previous: tombstones.get(document.id),
      })),
    );
  }

  async remove(documents: readonly Stored<Doc>[]): Promise<void> {
    await this.write(
      documents.map((previous) => ({ document: { ...previous, _deleted: true }, previous })),
    );
  }

  async purgeTombstones(): Promise<void> {
    // Counting uses an index, whereas the Dexie storage's cleanup reads every document.
    if ((await this.count({ _deleted: true })) > 0) await this.instance.cleanup(0);
  }

  private async write(rows: BulkWriteRow<Doc>[]): Promise<Stored<Doc>[]> {
    if (rows.length === 0) return [];
    const response = await this.instance.bulkWrite(rows, this.writer);
    const [refusal] = response.error;
    if (refusal) throw new Error(`Writing ${refusal.documentId} failed with ${refusal.status}`);
    return getWrittenDocumentsFromBulkWriteResponse('id', rows, response);
  }

  private prepare(where: object): PreparedQuery<Doc> {
    const selector: object = { _deleted: false, ...where };
    const { schema } = this.instance;
    return prepareQuery(schema, normalizeMangoQuery(schema, { selector }));
  }
}
