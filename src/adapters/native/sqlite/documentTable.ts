import { getProperty } from 'rxdb';
import type { RxDocumentData, RxQueryPlan } from 'rxdb';

type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the storage uses. */
export interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export type IndexRange = Pick<
  RxQueryPlan,
  'index' | 'startKeys' | 'endKeys' | 'inclusiveStart' | 'inclusiveEnd'
>;

interface TableLayout {
  name: string;
  primaryKey: string;
  indexes: string[][];
}

const NO_LIMIT = -1;

function quoteNames(names: string[]): string {
  return names.map((name) => `"${name}"`).join(', ');
}

function createPlaceholders(values: unknown[]): string {
  return `(${values.map(() => '?').join(', ')})`;
}

function toSqlValue(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : ((value ?? null) as SqlValue);
}

/** RxDB's open bounds fit SQLite's ordering, in which every number sorts before every string. */
function createRangeCondition(range: IndexRange) {
  const key = `(${quoteNames(range.index)})`;
  const bound = createPlaceholders(range.index);
  const startOperator = range.inclusiveStart ? '>=' : '>';
  const endOperator = range.inclusiveEnd ? '<=' : '<';
  return {
    condition: `${key} ${startOperator} ${bound} AND ${key} ${endOperator} ${bound}`,
    parameters: [...range.startKeys, ...range.endKeys].map(toSqlValue),
  };
}

/** A table with one column for each indexed field, and the document as JSON in the last. */
export async function openDocumentTable<T>(connection: SqliteConnection, layout: TableLayout) {
  const { name, primaryKey, indexes } = layout;
  const fields = [...new Set([primaryKey, ...indexes.flat()])];
  const columns = [...fields, 'json'];

  const createTable = `CREATE TABLE IF NOT EXISTS "${name}"
    (${quoteNames(columns)}, PRIMARY KEY ("${primaryKey}"))`;
  const createIndexes = indexes.map(
    (index) =>
      `CREATE INDEX IF NOT EXISTS "${name}:${index.join()}" ON "${name}" (${quoteNames(index)})`,
  );
  await connection.execAsync([createTable, ...createIndexes].join(';'));

  async function selectDocuments(clauses: string, parameters: SqlValue[]) {
    const sql = `SELECT json FROM "${name}" ${clauses}`;
    const rows = await connection.getAllAsync<{ json: string }>(sql, parameters);
    return rows.map((row) => JSON.parse(row.json) as RxDocumentData<T>);
  }

  return {
    selectByIds(ids: string[]) {
      return selectDocuments(`WHERE "${primaryKey}" IN ${createPlaceholders(ids)}`, ids);
    },

    selectRange(range: IndexRange, limit = NO_LIMIT) {
      const { condition, parameters } = createRangeCondition(range);
      const clauses = `WHERE ${condition} ORDER BY ${quoteNames(range.index)} LIMIT ?`;
      return selectDocuments(clauses, [...parameters, limit]);
    },

    async countRange(range: IndexRange) {
      const { condition, parameters } = createRangeCondition(range);
      const sql = `SELECT count(*) AS count FROM "${name}" WHERE ${condition}`;
      const [row] = await connection.getAllAsync<{ count: number }>(sql, parameters);
      return row?.count ?? 0;
    },

    /** A single statement, and therefore a single transaction. */
    async replaceDocuments(documents: RxDocumentData<T>[]) {
      const rows = documents.map((document) => [
        ...fields.map((field) => toSqlValue(getProperty(document, field))),
        JSON.stringify(document),
      ]);
      const values = rows.map(createPlaceholders).join(', ');
      const sql = `REPLACE INTO "${name}" (${quoteNames(columns)}) VALUES ${values}`;
      await connection.runAsync(sql, rows.flat());
    },

    async deleteTombstones(writtenBeforeMs: number) {
      const sql = `DELETE FROM "${name}" WHERE _deleted = 1 AND "_meta.lwt" < ?`;
      await connection.runAsync(sql, [writtenBeforeMs]);
    },

    dropTable: () => connection.execAsync(`DROP TABLE IF EXISTS "${name}"`),
  };
}
