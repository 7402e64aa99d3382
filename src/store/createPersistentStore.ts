import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { PERSONAL_DATA_FORMAT_VERSION } from '@/src/constants/storage';
import type { KeyValueStorage } from '@/src/types/storage.types';

export class NewerFormatError extends Error {
  constructor(key: string, version: number) {
    super(
      `Unsupported format version of "${key}": expected ${PERSONAL_DATA_FORMAT_VERSION}, received ${version}`,
    );
    this.name = 'NewerFormatError';
  }
}

export interface PersistentStore<State> extends Omit<StoreApi<State>, 'setState'> {
  /** Rejects when the stored value is unreadable. `updateState` rejects until a load succeeds. */
  loadState(): Promise<void>;
  isLoaded(): boolean;
  /** Writes to storage first, so a failed write rejects and leaves the state unchanged. */
  updateState(getNextState: (state: State) => State): Promise<void>;
  clearState(): Promise<void>;
}

interface PersistentStoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<State>;
  initialState: State;
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

/**
 * Replaces zustand's `persist` middleware, which updates memory before the write completes and
 * overwrites a value that it failed to read.
 */
export function createPersistentStore<State>(
  options: PersistentStoreOptions<State>,
): PersistentStore<State> {
  const { storage, key, schema, initialState } = options;
  const { setState, ...readonlyStore } = createStore<State>(() => initialState);
  const mutex = new Mutex();
  let isLoaded = false;

  function parseStoredValue(storedValue: string): State {
    const { version, data } = envelopeSchema.parse(JSON.parse(storedValue));
    if (version > PERSONAL_DATA_FORMAT_VERSION) {
      throw new NewerFormatError(key, version);
    }
    return schema.parse(data);
  }

  return {
    ...readonlyStore,

    isLoaded: () => isLoaded,

    loadState: () =>
      mutex.runExclusive(async () => {
        const storedValue = await storage.getItem(key);
        setState(storedValue === null ? initialState : parseStoredValue(storedValue), true);
        isLoaded = true;
      }),

    updateState: (getNextState) =>
      mutex.runExclusive(async () => {
        if (!isLoaded) {
          throw new Error(`Cannot write "${key}" before it has been loaded`);
        }
        const nextState = getNextState(readonlyStore.getState());
        // Validation guarantees that the next launch can read the value.
        const data = schema.parse(nextState);
        await storage.setItem(key, JSON.stringify({ version: PERSONAL_DATA_FORMAT_VERSION, data }));
        setState(nextState, true);
      }),

    clearState: () =>
      mutex.runExclusive(async () => {
        await storage.removeItem(key);
        setState(initialState, true);
        isLoaded = true;
      }),
  };
}
