/** A failure to start that the person running the server can fix. Only its message is printed. */
export class StartupError extends Error {}

/** Turns any failure of `work` into one line that starts with `problem`. */
export async function orStartupError<Result>(problem: string, work: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof StartupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`${problem}: ${message.split('\n')[0] || code}`);
  }
}
