import { blob, sqliteTable } from 'drizzle-orm/sqlite-core';

/** One sealed word, which only the database's own key opens. */
export const keyCheck = sqliteTable('key_check', { sealed: blob({ mode: 'buffer' }).notNull() });
