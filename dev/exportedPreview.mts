import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { pino } from 'pino';
import { createApp } from '../server/src/createApp';
import { createPool } from '../server/src/database/createPool';
import { runExpoExport } from './expoCli.mts';
import { SAMPLE_COUNTRY_CODE } from './sampleContent/sites.mts';
import { createTemporaryDatabase } from './temporaryDatabase.mts';

export interface PreviewServer {
  url: string;
  databaseUrl: string;
  stop(): Promise<void>;
}

/** Builds the preview into dev/preview/dist. */
export async function exportPreview(): Promise<void> {
  await runExpoExport(['dev/preview', '--platform', 'web']);
}

/** Serves the exported preview and the API on one loopback port, over a temporary database. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const database = await createTemporaryDatabase();
  const pool = createPool(database.url);
  const api = createApp({
    pool,
    logger: pino({ enabled: false }),
    defaultCountryCode: SAMPLE_COUNTRY_CODE,
    trustProxy: 0,
    getCurrentTime: Date.now,
  });
  const server = express().use(express.static('dev/preview/dist'), api).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    databaseUrl: database.url,
    async stop() {
      server.close();
      server.closeAllConnections();
      await pool.end();
      await database.drop();
    },
  };
}
