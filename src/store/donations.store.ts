import { STORAGE_KEYS } from '@/src/constants/storage';
import type { DonationHistory } from '@/src/types/donation.types';
import type { KeyValueStorage } from '@/src/types/storage.types';
import { donationHistorySchema } from '@/src/validators/donation.schema';
import { createPersistentStore, type PersistentStore } from './createPersistentStore';

export type DonationsStore = PersistentStore<DonationHistory>;

export function createDonationsStore(storage: KeyValueStorage): DonationsStore {
  return createPersistentStore({
    storage,
    key: STORAGE_KEYS.donations,
    schema: donationHistorySchema,
    initialState: { donations: [], enteredDate: null, earlierDonationCount: null },
  });
}
