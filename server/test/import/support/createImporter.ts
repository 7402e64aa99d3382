import type { Pool } from 'pg';
import { runImport } from '../../../src/import/runImport';
import { writeTemporaryFile } from '../../support/writeTemporaryFile';
import { createOptions } from './sources';

export function createImporter(pool: Pool) {
  async function importLocation(location: string, overrides = {}) {
    const logLines: string[] = [];
    const exitStatus = await runImport(createOptions(location, overrides), {
      hasDatabase: true,
      runWithPool: (callback) => callback(pool, { defaultCountryCode: 'DE' }),
      log: (line) => logLines.push(line),
    });
    return { exitStatus, log: logLines.join('\n') };
  }

  function importContent(content: string, overrides = {}) {
    return importLocation(writeTemporaryFile(content), overrides);
  }

  return { importLocation, importContent };
}
