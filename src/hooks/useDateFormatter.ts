import { useStore } from 'zustand';
import { createDateFormatter, type DateFormatter } from '@/src/utils/dateFormatter.utils';
import { memoizeByIdentity } from '@/src/utils/memoize.utils';
import { useRuntime } from './useRuntime';

const getDateFormatter = memoizeByIdentity(createDateFormatter);

export function useDateFormatter(): DateFormatter {
  return getDateFormatter(useStore(useRuntime().deviceStore, (state) => state.regionalSettings));
}
