import { blob, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Uploads live in the database, so that one transaction and one backup cover them. */
export const pictures = sqliteTable('pictures', {
  id: text().primaryKey(),
  /** What it is the picture of, such as `reward:ID`. A new picture replaces the old. */
  slot: text().notNull().unique(),
  isPublic: integer({ mode: 'boolean' }).notNull(),
  bytes: blob({ mode: 'buffer' }).notNull(),
});
