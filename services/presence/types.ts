/** Whether the person is looking at the app, and when the network returns. Listeners come with their remover. */
export interface Presence {
  inFront(): boolean;
  onFrontChange(listener: (inFront: boolean) => void): () => void;
  onReconnect(listener: () => void): () => void;
}
