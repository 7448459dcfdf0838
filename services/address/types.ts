/** Where the app is, and where it can send a person. Null means that this platform or build has no such thing. */
export interface Address {
  /** The origin of the one server that the token may go to. */
  server: string | null;
  /** The page's address at load, with its fragment. */
  openedAt: string | null;
  openInApp: ((inviteLink: string) => void) | null;
  openSettings: (() => Promise<void>) | null;
}
