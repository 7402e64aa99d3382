import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { formatErrorMessage } from '../server/src/formatErrorMessage';
import { getDatabaseUrl } from './databaseUrl.mts';
import { importSampleContent, prepareDatabase } from './developmentDatabase.mts';
import { EXPO_ENVIRONMENT } from './expoCli.mts';
import { readFreePort, waitUntilListening } from './ports.mts';
import { SAMPLE_COUNTRY_CODE } from './sampleContent/sites.mts';

/** `REACT_NATIVE_PACKAGER_HOSTNAME` is Expo's override for a machine with several networks. */
function getLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? 'localhost';
}

async function startDevelopment(): Promise<void> {
  const apiPort = await readFreePort('API_PORT', 3000);
  const metroPort = await readFreePort('METRO_PORT', 8081);
  const previewPort = await readFreePort('PREVIEW_PORT', 8082);
  const databaseUrl = getDatabaseUrl();
  const lanHost = getLanHost();

  await prepareDatabase(databaseUrl);
  console.log('Importing the sample content…');
  await importSampleContent(databaseUrl, `http://${lanHost}:${previewPort}/images`);

  const { result } = concurrently(
    [
      {
        name: 'api',
        command: 'node --import tsx server/src/main.ts',
        env: {
          DATABASE_URL: databaseUrl,
          HOST: '0.0.0.0',
          PORT: apiPort,
          DEFAULT_COUNTRY_CODE: process.env.DEFAULT_COUNTRY_CODE ?? SAMPLE_COUNTRY_CODE,
        },
      },
      {
        name: 'metro',
        command: `expo start --dev-client --port ${metroPort}`,
        env: { ...EXPO_ENVIRONMENT, API_PORT: apiPort },
      },
      {
        name: 'preview',
        command: `expo start dev/preview --port ${previewPort}`,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_PORT: apiPort },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );

  void Promise.all([apiPort, metroPort, previewPort].map(waitUntilListening)).then(() =>
    console.log(`
DropBy is running. Ctrl-C stops it.

  Browser preview   http://localhost:${previewPort}
  Metro for phones  http://${lanHost}:${metroPort}
  API               http://${lanHost}:${apiPort}
`),
  );
  // The process that failed has already printed its error.
  await result.catch(() => process.exit(1));
}

try {
  await startDevelopment();
} catch (error) {
  console.error(formatErrorMessage(error));
  process.exit(1);
}
