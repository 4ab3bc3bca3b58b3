import { comparisonKey } from './names.ts';

/** Letters whose accent Unicode doesn't take apart. */
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe' };

/** The words of a text, without case, accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = comparisonKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/(\d)[,.](?=\d{3}\b)/g, '$1');
  return plain.normalize('NFC').match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
}

/** Every typed word starts a word of the text. Punctuation alone matches nothing. */
export function matchesSearch(text: string, search: string): boolean {
  if (search.trim() === '') return true;
  const [words, typed] = [wordsOf(text), wordsOf(search)];
  return typed.length > 0 && typed.every((start) => words.some((word) => word.startsWith(start)));
}
