import type { RxStorage } from 'rxdb';

/** Where RxDB keeps its documents. */
export interface Storage {
  rxStorage: RxStorage<unknown, unknown>;
  databaseName: string;
  /** True where several instances of the app can share the database, as browser tabs do. */
  isMultiInstance: boolean;
}
