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
  pin: [
    /^(e?gift)?(card|voucher)?pin(code|number|no)?$/,
    /^((security|access|pass|scratch)code|password|cv[cv])$/,
  ],
  link: [/^(redemption|claim|card|gift|reward)?(url|link)s?$/],
  expiry: [
    /^(gift)?(card|code|dateof)?expir(y|es?|ation)(date|on|at)?(utc)?$/,
    /^(exp(date)?|valid(until|till?|to|through|thru)|bestbefore|(use|redeem)by)$/,
  ],
  value: [/^(face|card)?(value|amount)$/, /^(balance|denomination)$/],
};

/** A supplier's bookkeeping, which can look like a PIN or an expiry and is neither. */
const BOOKKEEPING =
  /serial|order|invoice|batch|ref|sku|row|line|index|quantity|price|cost|id$|^(n[or]|number|)$/;

const CURRENCY_CODE = new RegExp(`[\\s_]+(in )?(${Intl.supportedValuesOf('currency').join('|')})$`, 'i');

/** "Amount (USD)", "amount_usd" and "amount" are one heading. */
const bare = (heading: string): string =>
  wordsOf(heading.replace(/\(.*\)/, '').replace(CURRENCY_CODE, '')).join('');

export const isBookkeeping = (heading: string): boolean => BOOKKEEPING.test(bare(heading));
export const isCurrencyHeading = (heading: string): boolean =>
  /^(currency(code)?|ccy|curr?)$/.test(bare(heading));

/** What a value's heading says besides that it is one. */
export const unitIn = (heading: string): string => heading.replace(/value|amount/gi, '');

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
