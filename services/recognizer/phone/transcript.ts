const bareWords = (text: string): string =>
  `${text
    .toLowerCase()
    .replace(/[\s.,?!]+/g, ' ')
    .trim()} `;

/** Joins a recognizer's results. It starts afresh after each pause, with a final result for the words before it. */
export class Transcript {
  private readonly finished: string[] = [];
  private partial = '';

  get text(): string {
    return [...this.finished, this.partial].filter(Boolean).join(' ');
  }

  hear(result: string, isFinal: boolean): void {
    const words = result.trim();
    const previous = this.finished.at(-1);
    // At the end, iOS can give the last pause's result again. Words that are said twice come with partials between.
    if (isFinal && !this.partial && previous && bareWords(words).startsWith(bareWords(previous))) this.finished.pop();
    if (words) this.partial = words;
    if (isFinal) this.keepPartial();
  }

  /** For a pause that ends with no result of its own. */
  keepPartial(): void {
    if (this.partial) this.finished.push(this.partial);
    this.partial = '';
  }
}
