export type NumberProblem = 'notANumber' | 'ambiguous' | 'notWhole';
export type TypedNumber = { value: number; problem?: never } | { value?: never; problem: NumberProblem };

const PLAIN = /^(\d+)(?:[.,](\d*))?$|^[.,](\d+)$/;
// Groups of three, or the Indian grouping, then an optional fraction behind a different mark.
const GROUPED = /^([1-9]\d{0,2}([ '.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;

function toAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u2019]/g, "'")
    .trim();
}

/**
 * Reads a non-negative number as people type it. `1,234` is 1234 where only whole numbers make
 * sense, and ambiguous elsewhere.
 */
export function readTypedNumber(text: string, { whole }: { whole: boolean }): TypedNumber {
  const typed = toAscii(text);
  const plain = PLAIN.exec(typed);
  const grouped = GROUPED.exec(typed);
  if (plain && grouped && !whole) return { problem: 'ambiguous' };

  let value: number;
  if (grouped) value = Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  else if (plain) value = Number(typed.replace(',', '.'));
  else return { problem: 'notANumber' };

  return whole && !Number.isInteger(value) ? { problem: 'notWhole' } : { value };
}
