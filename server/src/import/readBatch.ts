import { createEventBatch } from './events/createEventBatch';
import { parseEventSource } from './events/parseEventSource';
import type { DatabaseAccess, ImportBatch } from './import.types';
import type { ImportOptions } from './importOptions.schema';
import { readSource } from './source/readSource';

/** Reads and validates a source. Uses `database` only to locate events. */
export async function readBatch(
  options: ImportOptions,
  database: DatabaseAccess,
): Promise<ImportBatch> {
  const content = await readSource(options.location, options.encoding);
  if (options.kind === 'events') {
    return createEventBatch(await parseEventSource(content, options), options, database);
  }
  // The feed and HTML libraries are slow to load, and events do not need them.
  const { createInfoBatch, createNewsBatch } = await import('./articles/createArticleBatch');
  return options.kind === 'news'
    ? createNewsBatch(content, options)
    : createInfoBatch(content, options);
}
