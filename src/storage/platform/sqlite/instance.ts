import type { SQLiteDatabase } from 'expo-sqlite';
import {
  categorizeBulkWriteRows,
  getPrimaryFieldOfPrimaryKey,
  getQueryMatcher,
  getSortComparator,
  now,
  type BulkWriteRow,
  type EventBulk,
  type PreparedQuery,
  type RxDocumentData,
  type RxJsonSchema,
  type RxStorageBulkWriteResponse,
  type RxStorageChangeEvent,
  type RxStorageCountResult,
  type RxStorageInstance,
  type RxStorageInstanceCreationParams,
  type RxStorageQueryResult,
  type StringKeys,
} from 'rxdb/plugins/core';
import { Subject, type Observable } from 'rxjs';
import type { InTurn } from '../../database/in-turn';
import { filterFor, type Filter } from './filter';
import { documentIn, ROW_COLUMNS, type Row } from './rows';
import { inTransaction } from './transaction';

interface Internals {
  sqlite: SQLiteDatabase;
  inTurn: InTurn;
}

type Changes<Doc> = EventBulk<RxStorageChangeEvent<Doc>, unknown>;

/** One collection's share of the `documents` table. */
export class SqliteInstance<Doc> implements RxStorageInstance<Doc, Internals, unknown> {
  readonly internals: Internals;
  readonly databaseName: string;
  readonly collectionName: string;
  readonly schema: RxJsonSchema<RxDocumentData<Doc>>;
  readonly options = {};
  private readonly primaryPath: StringKeys<RxDocumentData<Doc>>;
  private readonly changes = new Subject<Changes<Doc>>();

  constructor(internals: Internals, params: RxStorageInstanceCreationParams<Doc, unknown>) {
    this.internals = internals;
    this.databaseName = params.databaseName;
    this.collectionName = params.collectionName;
    this.schema = params.schema;
    this.primaryPath = getPrimaryFieldOfPrimaryKey(params.schema.primaryKey);
  }

  bulkWrite(rows: BulkWriteRow<Doc>[], context: string): Promise<RxStorageBulkWriteResponse<Doc>> {
    const { sqlite, inTurn } = this.internals;
    return inTurn(async () => {
      const { errors, eventBulk, newestRow } = await inTransaction(sqlite, async () => {
        const present = await this.selectByIds(rows.map(({ document }) => this.idOf(document)));
        const byId = new Map(present.map((document) => [this.idOf(document), document]));
        const key = this.primaryPath as StringKeys<Doc>;
        const sorted = categorizeBulkWriteRows<Doc>(this, key, byId, rows, context);
        for (const { document } of [...sorted.bulkInsertDocs, ...sorted.bulkUpdateDocs]) {
          await this.put(document);
        }
        return sorted;
      });
      if (newestRow && eventBulk.events.length > 0) {
        const { document } = newestRow;
        const checkpoint = { id: this.idOf(document), lwt: document._meta.lwt };
        this.changes.next({ ...eventBulk, checkpoint });
      }
      return { error: errors };
    });
  }

  async findDocumentsById(ids: string[], withDeleted: boolean): Promise<RxDocumentData<Doc>[]> {
    const documents = await this.internals.inTurn(() => this.selectByIds(ids));
    return documents.filter((document) => withDeleted || !document._deleted);
  }

  async query({ query }: PreparedQuery<Doc>): Promise<RxStorageQueryResult<Doc>> {
    const filter = filterFor(query.selector);
    const candidates = await this.internals.inTurn(() => this.select(filter));
    const documents = candidates
      .filter(getQueryMatcher(this.schema, query))
      .sort(getSortComparator(this.schema, query));
    return { documents: documents.slice(query.skip, query.skip + (query.limit ?? Infinity)) };
  }

  async count(prepared: PreparedQuery<Doc>): Promise<RxStorageCountResult> {
    const { sql, values, isExact } = filterFor(prepared.query.selector);
    if (!isExact) return { count: (await this.query(prepared)).documents.length, mode: 'slow' };
    const [row] = await this.internals.inTurn(() =>
      this.internals.sqlite.getAllAsync<{ count: number }>(
        `SELECT count(*) AS count FROM documents WHERE collection = ? ${sql}`,
        [this.table, ...values],
      ),
    );
    return { count: row?.count ?? 0, mode: 'fast' };
  }

  changeStream(): Observable<Changes<Doc>> {
    return this.changes.asObservable();
  }

  async cleanup(minimumDeletedTime: number): Promise<boolean> {
    const values = [now() - minimumDeletedTime];
    await this.erase({ sql: 'AND deleted = 1 AND written_at < ?', values });
    return true;
  }

  async getAttachmentData(): Promise<Blob> {
    throw new Error('This storage keeps no attachments');
  }

  async remove(): Promise<void> {
    await this.erase({ sql: '', values: [] });
    await this.close();
  }

  async close(): Promise<void> {
    this.changes.complete();
  }

  private get table(): string {
    return `${this.collectionName}-${this.schema.version}`;
  }

  private idOf(document: Doc): string {
    return String(document[this.primaryPath as keyof Doc]);
  }

  private async select({ sql, values }: Filter): Promise<RxDocumentData<Doc>[]> {
    const rows = await this.internals.sqlite.getAllAsync<Row>(
      `SELECT ${ROW_COLUMNS} FROM documents WHERE collection = ? ${sql}`,
      [this.table, ...values],
    );
    return rows.map(documentIn<Doc>);
  }

  private selectByIds(ids: string[]): Promise<RxDocumentData<Doc>[]> {
    const sql = 'AND id IN (SELECT value FROM json_each(?))';
    return this.select({ sql, values: [JSON.stringify(ids)] });
  }

  private async put(document: RxDocumentData<Doc> & { layoutId?: string }): Promise<void> {
    await this.internals.sqlite.runAsync('REPLACE INTO documents VALUES (?, ?, ?, ?, ?, ?)', [
      this.table,
      this.idOf(document),
      document.layoutId ?? null,
      Number(document._deleted),
      document._meta.lwt,
      JSON.stringify(document),
    ]);
  }

  private async erase({ sql, values }: Filter): Promise<void> {
    const { sqlite, inTurn } = this.internals;
    await inTurn(() =>
      sqlite.runAsync(`DELETE FROM documents WHERE collection = ? ${sql}`, [this.table, ...values]),
    );
  }
}
