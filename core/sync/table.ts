/** A table as one transaction sees it. What is saved stays untouched until `commit`. */
export class Table<Value> {
  /** Undefined marks a deletion. */
  readonly writes = new Map<string, Value | undefined>();
  /** Records that are on disk but not in memory, fetched for this transaction. */
  readonly recalled = new Map<string, Value>();

  constructor(private readonly saved: Map<string, Value>) {}

  get(id: string): Value | undefined {
    return this.writes.has(id) ? this.writes.get(id) : (this.recalled.get(id) ?? this.saved.get(id));
  }

  set(id: string, value: Value): void {
    this.writes.set(id, value);
  }

  delete(id: string): void {
    this.writes.set(id, undefined);
  }

  clear(): void {
    for (const id of [...this.saved.keys(), ...this.writes.keys()]) this.delete(id);
  }

  /** Those in memory and those written, but not those only recalled. */
  values(): Value[] {
    const values: Value[] = [];
    this.saved.forEach((value, id) => {
      if (!this.writes.has(id)) values.push(value);
    });
    this.writes.forEach((value) => {
      if (value !== undefined) values.push(value);
    });
    return values;
  }

  commit(staysInMemory: (value: Value) => boolean = () => true): void {
    this.writes.forEach((value, id) => {
      if (value !== undefined && staysInMemory(value)) this.saved.set(id, value);
      else this.saved.delete(id);
    });
  }
}
