import { hash } from 'node:crypto';

// An id is `<source>.<key>`, its base id, with a third part when one key has several records.
// No part contains a dot or needs escaping in a URL, so ids of different sources cannot collide.

const URL_SAFE_KEY = /^[\w-]{1,64}$/;
const HASH_LENGTH = 20;

export function createBaseId(source: string, key: string): string {
  return `${source}.${URL_SAFE_KEY.test(key) ? key : hash('sha256', key).slice(0, HASH_LENGTH)}`;
}

export function appendIdSuffix(baseId: string, suffix: string | number): string {
  return `${baseId}.${suffix}`;
}

export function getBaseId(id: string): string {
  return id.split('.', 2).join('.');
}

/** True when the third part is an index, instead of the date of a recurring instance. */
export function hasIdIndex(id: string): boolean {
  return /\..+\.\d+$/.test(id);
}
