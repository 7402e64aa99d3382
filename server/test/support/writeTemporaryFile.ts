import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

const directory = mkdtempSync(join(tmpdir(), 'dropby-test-'));

afterAll(() => rmSync(directory, { recursive: true }));

/** Writes `content` to a file that is removed after the test file's tests, and returns its path. */
export function writeTemporaryFile(content: string | Buffer) {
  const path = join(directory, randomUUID());
  writeFileSync(path, content);
  return path;
}
