import { assertSourceSize } from '../limits';

/** Collects `stream`, and stops reading as soon as it exceeds the size limit. */
export async function readStream(stream: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    assertSourceSize(byteCount);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
