import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The chosen path if there is a file at it, or else the first of the names on PATH. */
export function findProgram(chosen: string | undefined, names: string[]): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  return [chosen ?? '', ...folders.flatMap((folder) => names.map((name) => join(folder, name)))].find(existsSync);
}
