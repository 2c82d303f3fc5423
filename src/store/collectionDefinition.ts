import type { MigrationStrategy, RxCollectionCreator } from 'rxdb';
import type * as z from 'zod/mini';

export interface Identified {
  id: string;
}

/** Converts a document from the previous version, whose type the migration declares. */
type Migration = (document: never) => Identified;

export interface CollectionDefinition<T extends Identified> {
  name: string;
  /** Checked before every write. */
  schema: z.ZodMiniType<T>;
  /** String fields that range queries can use, besides `id`. */
  indexes?: (keyof T & string)[];
  /** Element N converts version N to N + 1. */
  migrations?: Migration[];
}

const KEY_PROPERTY = { type: 'string', maxLength: 128 } as const;

export function getVersion({ migrations = [] }: { migrations?: Migration[] }): number {
  return migrations.length;
}

/** RxDB hides `_deleted` from migrations, but only a tombstone has no content besides its id. */
function isTombstone(document: object): boolean {
  return Object.keys(document).every((key) => key === 'id' || key.startsWith('_'));
}

function toMigrationStrategy(migrate: Migration): MigrationStrategy {
  return (document: object) => (isTombstone(document) ? null : migrate(document as never));
}

/** RxDB's schema declares only the key fields; `definition.schema` validates the rest. */
export function toRxCollectionCreator<T extends Identified>(
  definition: CollectionDefinition<T>,
): RxCollectionCreator {
  const { indexes = [], migrations = [] } = definition;
  const keyFields = ['id', ...indexes];
  return {
    schema: {
      version: getVersion(definition),
      type: 'object',
      primaryKey: 'id',
      properties: Object.fromEntries(keyFields.map((field) => [field, KEY_PROPERTY])),
      required: keyFields,
      indexes: keyFields,
    },
    migrationStrategies: Object.fromEntries(
      migrations.map((migrate, index) => [index + 1, toMigrationStrategy(migrate)]),
    ),
  };
}
