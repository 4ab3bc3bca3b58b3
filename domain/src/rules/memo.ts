const MOST_REMEMBERED = 5000;

/** Remembers the answers of a pure function. When full, it starts afresh. */
export function memoised<Second extends string | number, Result>(
  compute: (first: string, second: Second) => Result,
): (first: string, second: Second) => Result {
  const answers = new Map<string, Result>();
  return (first, second) => {
    const key = `${first} ${second}`;
    let answer = answers.get(key);
    if (answer === undefined) {
      if (answers.size >= MOST_REMEMBERED) answers.clear();
      answers.set(key, (answer = compute(first, second)));
    }
    return answer;
  };
}
