import { createRuntime } from '@/src/services/runtime';
import { loadUserData } from '@/src/services/userData';
import { createTestDevice } from './createTestDevice';

/** Returns a loaded Runtime, which also has the properties of the test device. */
export async function createTestRuntime(options) {
  const runtime = createRuntime(createTestDevice(options));
  await loadUserData(runtime);
  return runtime;
}
