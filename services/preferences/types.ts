export type Handwriting = 'script' | 'print';

export interface Preferences {
  font: Handwriting;
  analyticsEnabled: boolean;
  installId: string;
  /** What others see in a share. */
  memberName: string | null;
}

export interface PreferenceStorage {
  defaults(): Preferences;
  load(): Promise<Preferences>;
  save(preferences: Preferences): Promise<void>;
}
