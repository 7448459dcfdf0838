type Handler<Message> = (message: Message) => Promise<void>;

export interface Mailbox<Message> {
  /**
   * Resolves once a handler has had its first try at the message, so a background task can wait on it.
   * `onHandled` runs when a try has succeeded.
   */
  post(message: Message, onHandled?: () => void): Promise<void>;
  subscribe(handler: Handler<Message>): void;
  /** Offers again what a handler rejected. Posting and subscribing do so too. */
  retry(): Promise<void>;
}

interface Letter<Message> {
  message: Message;
  onTried: () => void;
  onHandled?: () => void;
}

/**
 * Holds messages from the system until a handler has taken them. They are offered oldest first, and none waits for
 * the one before: a handler may be stuck on a shop's poor signal when the next tap comes.
 */
export function createMailbox<Message>(): Mailbox<Message> {
  const waiting: Letter<Message>[] = [];
  let current: Handler<Message> | null = null;

  async function offer(letter: Letter<Message>, handler: Handler<Message>): Promise<void> {
    try {
      await handler(letter.message);
      letter.onHandled?.();
    } catch {
      // The handler reports its own failure.
      waiting.push(letter);
    }
    letter.onTried();
  }

  async function retry(): Promise<void> {
    const handler = current;
    if (handler) await Promise.all(waiting.splice(0).map((letter) => offer(letter, handler)));
  }

  return {
    retry,
    post: (message, onHandled) =>
      new Promise((onTried) => {
        waiting.push({ message, onTried, onHandled });
        void retry();
      }),
    subscribe(handler) {
      current = handler;
      // Not at once, so that a subscriber which is still being built is whole before its handler runs.
      void Promise.resolve().then(retry);
    },
  };
}
