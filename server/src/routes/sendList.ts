import type { Request, Response } from 'express';
import type { EncodedList } from '../lists/createListEncoder';

export async function sendList(
  request: Request,
  response: Response,
  list: EncodedList,
): Promise<void> {
  // The ETag is weak because the plain and the gzip body share it.
  response.set({ ETag: `W/"${list.contentHash}"`, 'Cache-Control': 'no-cache' });
  response.vary('Accept-Encoding');
  // request.fresh would ignore a matching ETag when the request has Cache-Control: no-cache.
  const ifNoneMatch = request.get('If-None-Match');
  if (ifNoneMatch === '*' || ifNoneMatch?.includes(list.contentHash)) {
    response.status(304).end();
    return;
  }
  const isGzipAccepted = request.acceptsEncodings('gzip') !== false;
  const body = isGzipAccepted ? list.gzipBody : await list.getPlainBody();
  if (isGzipAccepted) {
    response.set('Content-Encoding', 'gzip');
  }
  response.set({
    'Content-Type': 'application/json; charset=utf-8',
    'Content-Length': body.length,
  });
  // server.close() destroys a connection whose response has ended, even with unsent bytes.
  response.write(body, () => response.end());
}
