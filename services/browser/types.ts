/** What the app needs to know of the browser around it. A phone app has none. */
export interface Browser {
  /** This page was loaded from an invite link. */
  isAtInvite: boolean;
  savesData: boolean;
  /** False once the database has found no file storage, as in a private window. */
  keepsLists: boolean;
  /** On an iPhone or iPad, a tab's storage is erased after a week unused, and a Home Screen app has its own. */
  iosWindow: 'tab' | 'home-screen' | null;
}
