import { comparisonKey } from './names.ts';

/** A pooled code is stock only while it is valid for this many more days. */
export const SHELF_LIFE_DAYS = 7;
export const EXPIRY_WARNING_DAYS = 30;
export const ADDRESS_KEPT_DAYS = 30;
export const LOW_STOCK = 5;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 50_000;

export const CODE_FIELDS = ['code', 'pin', 'link', 'expiry', 'value'] as const;
export type CodeField = (typeof CODE_FIELDS)[number];
export const NO_COLUMN = -1;

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What makes two codes the same card: people type them in any case, with or without their spacing. */
export function identityOf({ code, link }: { code: string | null; link: string | null }): string {
  return code === null ? (link ?? '') : comparisonKey(code).replace(/[\s\p{Pd}]/gu, '');
}

/** Shows enough of a long secret's end to find it in a file, and nothing of a short one. */
export function mask(secret: string): string {
  return `••••${secret.slice(secret.length - Math.min(4, Math.floor(secret.length / 5) * 2))}`;
}

export function isWebLink(text: string): boolean {
  return /^https?:\/\/[^\s/@]+\.[^\s/@]+(\/\S*)?$/i.test(text);
}
