type Handler<Message> = (message: Message) => Promise<void>;

export interface Mailbox<Message> {
  /** Resolves once a handler has had its first try at the message, so a background task can wait on it. */
  post(message: Message): Promise<void>;
  subscribe(handler: Handler<Message>): () => void;
  /** Offers again what a handler rejected. Posting and subscribing do so too. */
  retry(): Promise<void>;
}

/** Holds messages from the system until a handler has taken them, and hands them over one at a time, oldest first. */
export function createMailbox<Message>(): Mailbox<Message> {
  const waiting = new Set<{ message: Message; tried: () => void }>();
  let current: Handler<Message> | null = null;
  let turn = Promise.resolve();

  async function offerWaiting(): Promise<void> {
    for (const letter of [...waiting]) {
      if (!current) return;
      try {
        await current(letter.message);
        waiting.delete(letter);
      } catch {
        // The handler reports its own failure. The message stays for the next turn, without blocking later ones.
      }
      letter.tried();
    }
  }

  const retry = (): Promise<void> => (turn = turn.then(offerWaiting));

  return {
    retry,
    post: (message) =>
      new Promise((tried) => {
        waiting.add({ message, tried });
        void retry();
      }),
    subscribe(handler) {
      current = handler;
      void retry();
      return () => {
        if (current === handler) current = null;
      };
    },
  };
}
