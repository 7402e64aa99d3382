import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { runCli } from '../support/commandLine';

const SASL_REQUEST = 10;
const SASL_CONTINUE = 11;

function createAuthenticationMessage(type, text) {
  const header = Buffer.alloc(9, 'R');
  header.writeInt32BE(8 + text.length, 1);
  header.writeInt32BE(type, 5);
  return Buffer.concat([header, Buffer.from(text)]);
}

/** Like PostgreSQL, asks for a SCRAM password and then waits for it. */
async function startPasswordServer() {
  const server = createServer((socket) => {
    const responses = [
      createAuthenticationMessage(SASL_REQUEST, 'SCRAM-SHA-256\0\0'),
      createAuthenticationMessage(SASL_CONTINUE, 'r=nonce,s=c2FsdA==,i=4096'),
    ];
    socket.on('data', () => socket.write(responses.shift() ?? ''));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return { server, databaseUrl: `postgres://dropby@127.0.0.1:${server.address().port}/dropby` };
}

it('exits with one line when DATABASE_URL lacks the required password', async () => {
  const { databaseUrl } = await startPasswordServer();

  expect(await runCli(['migrate'], { DATABASE_URL: databaseUrl, PGPASSWORD: '' })).toMatchObject({
    exitStatus: 1,
    stderr: 'PostgreSQL requires a password, but DATABASE_URL has none.\n',
  });
});

it('exits with one line when PostgreSQL is unreachable', async () => {
  const { server, databaseUrl } = await startPasswordServer();
  await once(server.close(), 'close');

  expect(await runCli(['migrate'], { DATABASE_URL: databaseUrl })).toMatchObject({
    exitStatus: 1,
    stderr: expect.stringMatching(/^PostgreSQL is unavailable \(connect ECONNREFUSED .*\n$/),
  });
});
