import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs Expo's command line without a terminal and without contacting Expo's services. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export async function runExpoExport(exportArguments: string[]): Promise<void> {
  await promisify(execFile)('npx', ['expo', 'export', ...exportArguments], {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}
