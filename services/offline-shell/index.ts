/** A phone app is installed whole, so it has nothing to keep for later. */
export function startOfflineShell(): void {}
