/** What the Lock Screen shows. The texts come translated. */
export interface MarketCard {
  /** Names the line shown. "Got it" hands it back, so a late or repeated tap cannot tick another. */
  token: string;
  name: string;
  amount: string | null;
  /** Such as "grocer · remaining 2". */
  caption: string;
  actionLabel: string;
}

export interface MarketActivity {
  /** Starts the card or updates it, also one left by an earlier run. Resolves to false when the Lock Screen is unavailable. */
  show(card: MarketCard): Promise<boolean>;
  end(): Promise<void>;
  /** Taps are delivered at least once, those from before this call too. The app is kept awake until the handler settles. */
  onGotIt(handler: (token: string) => Promise<void>): void;
}
