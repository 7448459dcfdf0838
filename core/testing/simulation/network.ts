import type { Clock, Http, HttpReply } from '../../model/ports';
import type { Dice } from './dice';

const TIMEOUT_MS = 10_000;

interface Weather {
  /** The chance, in percent, of each kind of trouble. */
  trouble: number;
}

/** A link on which requests and replies are lost, late or repeated, and on which a captive portal may answer. */
export function unreliable(server: Http, clock: Clock, dice: Dice, weather: Weather, isOffline: () => boolean): Http {
  const isTroubled = () => dice.chance(weather.trouble);
  const latency = () => (isTroubled() ? dice.below(TIMEOUT_MS * 1.5) : dice.below(40));

  return (request) =>
    new Promise<HttpReply>((resolve, reject) => {
      if (isOffline())
        return dice.chance(30) ? resolve({ status: 403, body: '<h1>Log in</h1>' }) : reject(new Error('offline'));
      const cancelTimeout = clock.after(dice.chance(50) && isTroubled() ? 300 : TIMEOUT_MS, () =>
        reject(new Error('timeout')),
      );
      const sent = { ...request, signal: undefined };
      if (isTroubled()) clock.after(dice.below(30_000), () => void server(sent));
      if (isTroubled()) return;

      clock.after(latency(), async () => {
        const reply = await server(sent);
        if (isTroubled() || isOffline()) return;
        clock.after(latency(), () => {
          cancelTimeout();
          resolve(reply);
        });
      });
    });
}
