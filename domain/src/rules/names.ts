/** The form in which emails and display names are compared: case, width and invisible marks make no difference. */
export function comparisonKey(text: string): string {
  // Going through upper case folds ß to ss and ς to σ.
  return text
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Stands until onboarding. The end of an id is its random part. */
export function placeholderName(userId: string): string {
  return `member_${userId.slice(-10)}`;
}

/** What every deleted account is called, so nobody else can be. */
export const FORMER_MEMBER = 'Former member';
