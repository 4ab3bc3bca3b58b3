import { readTypedNumber } from '@fitness/domain/rules/numbers';

export interface FaceValue {
  faceCents: number | null;
  currency: string | null;
}

/** `stated` is what the file says of the currency elsewhere: in a heading, or in a column of its own. */
export type ValueCheck = (value: string, stated: string) => string | undefined;

const marksIn = (text: string): string[] =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .match(/\p{L}*\p{Sc}|\p{L}+/gu) ?? [];

/** For USD: usd, $, us$, us and dollars. */
function marksOf(currency: string): string[] {
  const written = (currencyDisplay: 'symbol' | 'narrowSymbol' | 'name', amount = 2): string =>
    amount.toLocaleString('en', { style: 'currency', currency, currencyDisplay, maximumFractionDigits: 0 });
  const sign = written('narrowSymbol');
  return marksIn(
    [
      currency,
      sign,
      currency.slice(0, 2) + sign,
      written('symbol'),
      written('name'),
      written('name', 1),
    ].join(),
  );
}

export function valueCheckFor({ faceCents, currency }: FaceValue): ValueCheck {
  if (faceCents === null || currency === null) return () => undefined;
  const own = marksOf(currency);
  const known = new Set(Intl.supportedValuesOf('currency').flatMap(marksOf));
  const isForeign = (mark: string): boolean =>
    !own.includes(mark) && (known.has(mark) || /\p{Sc}/u.test(mark));

  return (value, stated) => {
    if (marksIn(`${value} ${stated}`).some(isForeign))
      return `The currency differs from the reward's ${currency}.`;
    if (value === '') return undefined;
    const digits = /\p{Nd}(.*\p{Nd})?/u.exec(value)?.[0] ?? '';
    const readings = [false, true].flatMap((whole) => readTypedNumber(digits, { whole }).value ?? []);
    if (readings.length === 0) return 'The value is not a plain number.';
    return !value.startsWith('-') && readings.some((reading) => Math.round(reading * 100) === faceCents)
      ? undefined
      : `The value differs from the reward's ${(faceCents / 100).toFixed(2)} ${currency}.`;
  };
}
