import type { Clock, Http, HttpReply, HttpRequest } from '../../model/ports';
import type { Dice } from './dice';

const TIMEOUT_MS = 10_000;
export const LATEST_REPEAT_MS = 30_000;

export interface Weather {
  /** The chance, in percent, of each kind of trouble. */
  trouble: number;
  /** A proxy drops the Authorization header of every request. */
  dropsTokens: boolean;
}

type Server = (request: HttpRequest, hasToken: boolean) => Promise<HttpReply>;

/** A link on which messages are lost, late, repeated or stripped of their token, and a captive portal may answer. */
export function unreliable(server: Server, clock: Clock, dice: Dice, weather: Weather, isOffline: () => boolean): Http {
  const isTroubled = () => dice.chance(weather.trouble);
  const latency = () => (isTroubled() ? dice.below(TIMEOUT_MS * 1.5) : dice.below(40));

  return (request) =>
    new Promise<HttpReply>((resolve, reject) => {
      if (isOffline())
        return dice.chance(30) ? resolve({ status: 403, body: '<h1>Log in</h1>' }) : reject(new Error('offline'));
      const cancelTimeout = clock.after(dice.chance(50) && isTroubled() ? 300 : TIMEOUT_MS, () =>
        reject(new Error('timeout')),
      );
      const deliver = () =>
        server({ ...request, signal: undefined }, !weather.dropsTokens && !(isTroubled() && dice.chance(25)));
      if (isTroubled()) clock.after(dice.below(LATEST_REPEAT_MS), () => void deliver());
      if (isTroubled()) return;

      clock.after(latency(), async () => {
        const reply = await deliver();
        if (isTroubled() || isOffline()) return;
        clock.after(latency(), () => {
          cancelTimeout();
          resolve(reply);
        });
      });
    });
}
