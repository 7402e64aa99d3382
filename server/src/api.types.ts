import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';

export interface ApiDependencies extends Pick<Config, 'defaultCountryCode' | 'trustProxy'> {
  pool: Pool;
  logger: Logger;
  /** Returns milliseconds since the epoch. */
  getCurrentTime(): number;
}
