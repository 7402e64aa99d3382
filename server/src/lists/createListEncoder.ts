import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { createGzip, gunzip } from 'node:zlib';

/** A JSON array that is ready to send. */
export interface EncodedList {
  gzipBody: Buffer;
  /** Decompresses on first use, because nearly every client accepts gzip. */
  getPlainBody(): Promise<Buffer>;
  plainByteCount: number;
  /** Depends on the content only, so all instances agree on it. */
  contentHash: string;
}

interface ListEncoder {
  /** Appends array elements, each one as JSON text. */
  append(elements: string[]): void;
  finish(): Promise<EncodedList>;
}

const decompress = promisify(gunzip);

/** Hashes and compresses a JSON array in parts, so that a large one is never whole in memory. */
export function createListEncoder(): ListEncoder {
  const hash = createHash('sha256');
  const gzip = createGzip();
  const gzipOutput = buffer(gzip);
  let separator = '';

  function writeText(text: string): void {
    const bytes = Buffer.from(text);
    hash.update(bytes);
    gzip.write(bytes);
  }

  function append(elements: string[]): void {
    if (elements.length > 0) {
      writeText(separator + elements.join(','));
      separator = ',';
    }
  }

  async function finish(): Promise<EncodedList> {
    writeText(']');
    gzip.end();
    const gzipBody = await gzipOutput;
    let plainBody: Promise<Buffer> | undefined;
    return {
      gzipBody,
      getPlainBody: () => (plainBody ??= decompress(gzipBody)),
      plainByteCount: gzip.bytesWritten,
      contentHash: hash.digest('base64url'),
    };
  }

  writeText('[');
  return { append, finish };
}
