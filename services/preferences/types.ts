export type Handwriting = 'script' | 'print';

export interface Preferences {
  font: Handwriting;
  analyticsEnabled: boolean;
  installId: string;
  /** What others see in a share. */
  memberName: string | null;
  /** The first visit in this browser was to an invite. */
  cameByInvite: boolean;
  hasSpoken: boolean;
  hidesAdvice: boolean;
}

export interface PreferenceStorage {
  defaults(): Preferences;
  load(): Promise<Preferences>;
  save(preferences: Preferences): Promise<void>;
}
