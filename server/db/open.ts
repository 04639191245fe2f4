import { Database } from './database';
import type { DatabaseSource } from './database';
import { migrate } from './migrate';
import { lockForMigration } from './postgres';

export type { Database, DatabaseSource };

/** Opens a SQLite file (or `:memory:`) or a PostgreSQL database, and brings its tables up to date. */
export async function openDatabase(source: DatabaseSource): Promise<Database> {
  const db = new Database(source);
  try {
    await db.write(async (sql) => {
      if ('url' in source) await lockForMigration(sql);
      await migrate(sql);
    });
    return db;
  } catch (error) {
    await db.close();
    throw error;
  }
}
