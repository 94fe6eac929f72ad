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
import { isIntact, seal, type Seal } from '../documents/checksum';

export type Stored<Doc> = RxDocumentData<Doc> & Seal;

/** Differs after every write, even one that follows a delete and a purge. */
export const versionOf = ({ _rev, _meta }: Stored<unknown>): string => `${_rev}@${_meta.lwt}`;

type Where = { layoutId?: string; _deleted?: boolean };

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

  async tombstones(ids: readonly string[]): Promise<Stored<Doc>[]> {
    return [...(await this.withTombstones(ids)).values()].filter(({ _deleted }) => _deleted);
  }

  async find(where: Where = {}): Promise<Stored<Doc>[]> {
    return (await this.instance.query(this.prepare(where))).documents;
  }

  async count(where: Where = {}): Promise<number> {
    return (await this.instance.count(this.prepare(where))).count;
  }

  /** Writes over `previous`, and rejects if that is no longer what is stored. */
  async put(document: Doc, previous?: Stored<Doc>): Promise<Stored<Doc>> {
    const [written] = await this.write([{ document: seal({ ...document, ...BLANK }), previous }]);
    return ensureNotFalsy(written);
  }

  /** One transaction. Left to itself, RxDB would write over tombstones in a second one. */
  async insert(documents: readonly Doc[]): Promise<Stored<Doc>[]> {
    const present = await this.tombstonesOfFree(documents.map(({ id }) => id));
    return this.write(
      documents.map((document) => ({
        document: seal({ ...document, ...BLANK }),
        previous: present.get(document.id),
      })),
    );
  }

  async remove(documents: readonly Stored<Doc>[]): Promise<void> {
    await this.write(documents.map((previous) => this.tombstoneOver(previous.id, previous)));
  }

  /** Sees that each id has a tombstone, and rejects if one is in use. */
  async reserve(ids: readonly string[]): Promise<Stored<Doc>[]> {
    const present = await this.tombstonesOfFree(ids);
    return this.write(ids.map((id) => this.tombstoneOver(id, present.get(id))));
  }

  /** Gives each id a tombstone, whether or not anything is stored under it. */
  async bury(ids: readonly string[]): Promise<Stored<Doc>[]> {
    const present = await this.withTombstones(ids);
    return this.write(ids.map((id) => this.tombstoneOver(id, present.get(id))));
  }

  /** Does nothing while any is damaged, since that may be a live document. */
  async purgeTombstones(): Promise<void> {
    // A query uses an index, whereas the Dexie storage's cleanup reads every document.
    const tombstones = await this.find({ _deleted: true });
    if (tombstones.length > 0 && tombstones.every(isIntact)) await this.instance.cleanup(0);
  }

  private async withTombstones(ids: readonly string[]): Promise<Map<string, Stored<Doc>>> {
    const present = await this.instance.findDocumentsById([...new Set(ids)], true);
    return new Map(present.map((document) => [document.id, document]));
  }

  private async tombstonesOfFree(ids: readonly string[]): Promise<Map<string, Stored<Doc>>> {
    const present = await this.withTombstones(ids);
    const taken = [...present.values()].find(({ _deleted }) => !_deleted);
    if (taken) throw new Error(`Something with the id ${taken.id} is already stored`);
    return present;
  }

  /** Keeps only what an index and other tabs need. */
  private tombstoneOver(id: string, previous?: Stored<Doc> & Where): BulkWriteRow<Doc> {
    const tombstone = seal({ id, layoutId: previous?.layoutId ?? '', ...BLANK, _deleted: true });
    return { document: tombstone as object as Stored<Doc>, previous };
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
