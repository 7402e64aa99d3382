import { dirname, resolve } from 'node:path';
import { z } from 'zod';
import { type ImportOptions, importOptionsSchema } from './importOptions.schema';
import { parseJson } from './rows/parseJsonRows';
import { isRemoteLocation } from './source/downloadSource';
import { readSource } from './source/readSource';

// JSON.parse quotes the text around a syntax error, which may be part of a secret URL.
const JSON_EXCERPT = /, (\.{3})?".* is not valid JSON$/s;

const sourcesSchema = z
  .array(importOptionsSchema, 'expected an array of sources')
  .min(1, 'expected at least one source')
  .superRefine((sources, context) => {
    sources.forEach(({ kind, source }, index) => {
      if (sources.slice(0, index).some((other) => other.kind === kind && other.source === source)) {
        const message = `expected a unique name among the ${kind} sources, received "${source}"`;
        context.addIssue({ code: 'custom', path: [index, 'source'], message });
      }
    });
  });

function formatIssue({ path: [index, ...keys], message }: z.core.$ZodIssue): string {
  return index === undefined
    ? message
    : `${[`entry ${Number(index) + 1}`, ...keys].join(', ')}: ${message}`;
}

async function parseSourcesFile(path: string): Promise<ImportOptions[]> {
  const content = await readSource(resolve(path));
  if (content.format !== 'JSON') {
    throw new Error('expected JSON that starts with "["');
  }
  const { data, error } = sourcesSchema.safeParse(parseJson(content.text));
  if (error) {
    throw new Error(error.issues.map(formatIssue).join('; '));
  }
  return data;
}

/** Validates the sources file at `path`, and resolves relative locations against its directory. */
export async function readSourcesFile(path: string): Promise<ImportOptions[]> {
  const sources = await parseSourcesFile(path).catch((error: Error) => {
    throw new Error(`Invalid sources file ${path}: ${error.message.replace(JSON_EXCERPT, '')}`);
  });
  return sources.map((options) =>
    isRemoteLocation(options.location)
      ? options
      : { ...options, location: resolve(dirname(path), options.location) },
  );
}
