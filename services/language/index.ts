import * as parts from './parts';

export const language = (): typeof parts => parts;

/** A phone app is installed whole. */
export async function loadLanguage(): Promise<void> {}
