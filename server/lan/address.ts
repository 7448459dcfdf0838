import { networkInterfaces } from 'node:os';

/** Containers, virtual machines and VPNs have addresses too, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE =
  /^(docker|br-|bridge\d|veth|virbr|lx[cd]br|podman|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|tailscale|zt)/i;
/** The private ranges, starting with the one that home routers use most. */
const HOME_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];
/** The range that a machine picks from when no router has given it an address. */
const SELF_ASSIGNED = /^169\.254\./;

export function isLoopback(address: string): boolean {
  return address === 'localhost' || address === '::1' || /^(::ffff:)?127\./.test(address);
}

export function isEveryInterface(host: string): boolean {
  return host === '0.0.0.0' || host === '::';
}

export function originAt(protocol: 'http' | 'https', host: string, port: number): string {
  return new URL(`${protocol}://${host.includes(':') ? `[${host}]` : host}:${port}`).origin;
}

/** This machine's likeliest IPv4 address on the home network. */
export function homeAddress(interfaces = networkInterfaces()): string | undefined {
  const ranked = Object.entries(interfaces).flatMap(([name, addresses = []]) =>
    addresses
      .filter(({ family, internal, address }) => family === 'IPv4' && !internal && !SELF_ASSIGNED.test(address))
      .map(({ address }) => {
        const range = [...HOME_RANGES, /./].findIndex((pattern) => pattern.test(address));
        return { address, rank: range + (VIRTUAL_INTERFACE.test(name) ? 10 : 0) };
      }),
  );
  return ranked.sort((a, b) => a.rank - b.rank)[0]?.address;
}
