/** A line of a document as it looks, before anything is known about what it means. */
export interface Row {
  /** Without markup. */
  text: string;
  /** Its number among the document's lines. */
  line: number;
  indent: number;
  /** The bullet, number or box before it. */
  marker: string;
  /** 1 to 6 for a Markdown heading, and otherwise 0. */
  level: number;
  /** All of it is bold or italic. */
  isEmphasized: boolean;
  /** It is ticked, struck through, or no part of the list by its form: front matter, a table's titles. */
  isExcluded: boolean;
  /** It had a chat's time stamp. */
  isMessage: boolean;
  /** From the other columns of a table. */
  amount: string;
  store: string;
}

export function plainRow(text: string, line: number): Row {
  return {
    text,
    line,
    indent: 0,
    marker: '',
    level: 0,
    isEmphasized: false,
    isExcluded: false,
    isMessage: false,
    amount: '',
    store: '',
  };
}
