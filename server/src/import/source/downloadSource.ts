import { unescape } from 'node:querystring';
import { assertSourceSize, DOWNLOAD_TIMEOUT_MS } from '../limits';
import { readStream } from './readStream';

export interface SourceBytes {
  bytes: Buffer;
  /** From the Content-Type header. */
  charset?: string;
  /** The origin of the response. Its path and query may contain a secret. */
  origin?: string;
}

export function isRemoteLocation(location: string): boolean {
  return /^[a-z]+:\/\//i.test(location);
}

function createRequest(location: string): Request {
  const httpLocation = location.replace(/^webcals?:/i, 'https:');
  if (!/^https?:/i.test(httpLocation) || !URL.canParse(httpLocation)) {
    throw new Error('Invalid location: expected a path, or an http, https or webcal URL');
  }
  const url = new URL(httpLocation);
  const headers = new Headers({ 'User-Agent': 'DropBy importer' });
  // fetch rejects a URL that contains credentials.
  if (url.username || url.password) {
    const credentials = Buffer.from(unescape(`${url.username}:${url.password}`));
    headers.set('Authorization', `Basic ${credentials.toString('base64')}`);
    url.username = '';
    url.password = '';
  }
  return new Request(url, { headers });
}

/** Downloads `location`. No error message contains it, because calendar URLs contain secrets. */
export async function downloadSource(
  location: string,
  timeoutMs: number = DOWNLOAD_TIMEOUT_MS,
): Promise<SourceBytes> {
  const request = createRequest(location);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(request, { signal: controller.signal });
    if (response.status !== 200 || !response.body) {
      throw new Error(`The download failed with HTTP status ${response.status}`);
    }
    assertSourceSize(Number(response.headers.get('Content-Length')));
    return {
      bytes: await readStream(response.body),
      charset: /charset="?([\w-]+)/i.exec(response.headers.get('Content-Type') ?? '')?.[1],
      origin: new URL(response.url).origin,
    };
  } catch (error) {
    if (controller.signal.aborted) {
      throw new Error(`The download exceeded the timeout of ${timeoutMs / 1000} s`);
    }
    if (error instanceof TypeError) {
      const cause = error.cause as NodeJS.ErrnoException | undefined;
      throw new Error(`The download failed: ${cause?.code ?? cause?.message ?? 'network error'}`);
    }
    throw error;
  } finally {
    clearTimeout(timer);
    // Closes the connection of a response whose body was not read.
    controller.abort();
  }
}
