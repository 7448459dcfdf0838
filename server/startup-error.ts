/** A reason not to start that the host can mend. Its message is the one line they see. */
export class StartupError extends Error {}

/** Turns any failure of `work` into one line that starts with `problem`. */
export async function explained<Result>(problem: string, work: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof StartupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`${problem}: ${message.split('\n')[0] || code}`);
  }
}
