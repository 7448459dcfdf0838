/** Tables are built on first use, so that they cost nothing at start-up. */
export function lazy<T>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

const MOST_REMEMBERED = 4096;

/** Remembers a function's recent answers: every partial transcript repeats the words of the one before. */
export function remembered<T>(compute: (text: string) => T): (text: string) => T {
  const answers = new Map<string, T>();
  return (text) => {
    let answer = answers.get(text);
    if (answer !== undefined) return answer;
    if (answers.size >= MOST_REMEMBERED) answers.clear();
    answers.set(text, (answer = compute(text)));
    return answer;
  };
}
