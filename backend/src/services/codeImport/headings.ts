import { CODE_FIELDS, NO_COLUMN, type CodeField } from '@fitness/domain/rules/giftCodes';
import { wordsOf } from '@fitness/domain/rules/search';
import type { ColumnMapping } from '@fitness/domain/schemas/giftCodes';

/** The headings in suppliers' templates, without spaces or punctuation, the surest first. */
const HEADINGS: Record<CodeField, RegExp[]> = {
  code: [
    /^(e?gift|egiftcard|giftcard|card|claim|coupon|voucher|promo|redemption|redeem)?codes?$/,
    /^(gift)?card(number|no)$/,
    /^(number|voucher|coupon|key)$/,
  ],
  pin: [/^(card)?pin(code|number)?$/, /^(security|access)code$/],
  link: [/^(redemption|claim|card|gift|reward)?(url|link)s?$/],
  expiry: [/^(expir(y|es|ation)(date|on|at|utc)?|expdate|valid(until|to|through|thru))$/],
  value: [/^(face|card)?(value|amount)$/, /^(balance|denomination)$/],
};

/** "Amount (USD)" and "amount" are one heading. */
const bare = (heading: string): string => wordsOf(heading.replace(/\(.*\)/, '')).join('');

function columnOf(field: CodeField, headings: string[]): number {
  const names = headings.map(bare);
  return (
    HEADINGS[field]
      .map((pattern) => names.findIndex((name) => pattern.test(name)))
      .find((column) => column >= 0) ?? NO_COLUMN
  );
}

export function mapHeadings(headings: string[]): ColumnMapping {
  return Object.fromEntries(CODE_FIELDS.map((field) => [field, columnOf(field, headings)])) as ColumnMapping;
}

export function isHeadingRow(cells: string[]): boolean {
  const { code, link, ...others } = mapHeadings(cells);
  return (
    code !== NO_COLUMN ||
    link !== NO_COLUMN ||
    Object.values(others).filter((column) => column !== NO_COLUMN).length > 1
  );
}
