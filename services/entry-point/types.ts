export type EntryCommand =
  /** Open hands-free capture. */
  | { kind: 'capture' }
  /** Spoken to the assistant, which has already confirmed it: add without asking. `id` is the same on a repeat. */
  | { kind: 'add'; id: string; text: string }
  /** From a link, which any page can make: show the items and wait for a tap. */
  | { kind: 'propose'; text: string };

export interface EntryPoint {
  /** Commands are delivered at least once, those from before this call too, and again later if the handler rejects. */
  onCommand(handler: (command: EntryCommand) => Promise<void>): void;
}
