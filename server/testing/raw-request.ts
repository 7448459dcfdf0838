import http, { type IncomingHttpHeaders, type RequestOptions } from 'node:http';
import https from 'node:https';
import { brotliDecompressSync } from 'node:zlib';

import type { Http } from '../../core/model/ports';

interface RawReply {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  text: string;
}

/** Sends exactly the path and headers given, and decodes nothing, unlike `fetch`. It also costs a load test far less. */
export function rawRequest(
  url: string,
  path: string,
  { body, ...options }: RequestOptions & { body?: string | Buffer } = {},
): Promise<RawReply> {
  return new Promise((resolve, reject) => {
    const { protocol, hostname, port } = new URL(url);
    const { request } = protocol === 'https:' ? https : http;
    const outgoing = request({ hostname, port, path, agent: false, ...options }, (reply) => {
      const chunks: Buffer[] = [];
      reply.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      reply.on('end', () => {
        const bytes = Buffer.concat(chunks);
        resolve({ status: reply.statusCode ?? 0, headers: reply.headers, bytes, text: bytes.toString() });
      });
    });
    outgoing.on('error', reject).end(body);
  });
}

interface HttpOptions extends Pick<RequestOptions, 'agent'> {
  headers?: Record<string, string>;
  /** Told the size of both bodies as they travelled. */
  onBytes?(sent: number, received: number): void;
}

/** The replica's `Http` port onto a real server. */
export function httpTo(url: string, token: string | undefined, options: HttpOptions = {}): Http {
  const { agent = false, onBytes } = options;
  const headers = {
    'content-type': 'application/json',
    'accept-encoding': 'br',
    ...(token && { authorization: `Bearer ${token}` }),
    ...options.headers,
  };
  return async ({ method, path, body, signal }) => {
    const json = JSON.stringify(body);
    const reply = await rawRequest(url, path, { method, headers, body: json, agent, signal });
    onBytes?.(Buffer.byteLength(json ?? ''), reply.bytes.length);
    const text = reply.headers['content-encoding'] ? brotliDecompressSync(reply.bytes).toString() : reply.text;
    return { status: reply.status, body: JSON.parse(text) };
  };
}
