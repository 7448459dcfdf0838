import { create } from 'axios';
import type { Http } from '../../core/model/ports';

/** Longer than a held poll, and than a full push on a poor signal. */
const TIMEOUT_MS = 20_000;

interface ApiOptions {
  server: string | null;
  token(): Promise<string>;
  /** Null while analytics is off. */
  installId(): string | null;
}

export function createHttp({ server, token, installId }: ApiOptions): Http {
  const client = create({
    baseURL: server ?? undefined,
    allowAbsoluteUrls: false,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });
  client.interceptors.request.use(async (request) => {
    if (!server) throw new Error('This build has no server');
    request.headers.setAuthorization(`Bearer ${await token()}`);
    request.headers.set('X-Install-Id', installId());
    return request;
  });
  return async ({ method, path, body, signal }) => {
    const { status, data } = await client.request<unknown>({ method, url: path, data: body, signal });
    return { status, body: data };
  };
}
