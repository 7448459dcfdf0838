/** A reason not to start that the host can mend. Its message is the one line they see. */
export class StartupError extends Error {}
