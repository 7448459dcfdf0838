import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKET_BYTES = 8192;

/**
 * A way to the server that counts the bytes coming down it, and can be slow. It works below HTTP because a browser's
 * own throttling and counting miss what its workers fetch.
 */
export async function openLink(serverUrl: string, { bitsPerSecond = Infinity, roundTripMs = 0 } = {}) {
  const sockets = new Set<Socket>();
  let bytes = 0;
  let freeAt = 0;

  async function sendUp(browser: Socket, server: Socket) {
    // The handshakes of TCP and TLS.
    await sleep(2 * roundTripMs);
    for await (const chunk of browser) setTimeout(() => server.write(chunk), roundTripMs);
  }

  async function sendDown(browser: Socket, server: Socket) {
    for await (const chunk of server) {
      for (let at = 0; at < chunk.length; at += PACKET_BYTES) {
        const packet = chunk.subarray(at, at + PACKET_BYTES);
        const now = performance.now();
        freeAt = Math.max(freeAt, now) + (packet.length * 8000) / bitsPerSecond;
        if (freeAt > now) await sleep(freeAt - now);
        bytes += packet.length;
        browser.write(packet);
      }
    }
  }

  const relay = createServer({ noDelay: true }, (browser) => {
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    const hangUp = () => (browser.end(), server.destroy());
    for (const socket of [browser, server]) sockets.add(socket.on('error', hangUp));
    Promise.race([sendUp(browser, server), sendDown(browser, server)]).then(hangUp, hangUp);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;

  return {
    /** The same address by way of this link. */
    to: (url: string) => url.replace(serverUrl, origin),
    bytes: () => bytes,
    close() {
      relay.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}
