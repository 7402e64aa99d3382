import { DEFAULT_FILTERS } from '@/src/constants/defaultSettings';
import { getActiveFilterLabels } from '@/src/utils/eventText.utils';
import { useOrigin } from './useOrigin';
import { useSaveSettings } from './useSettings';
import { useStoredFilters } from './useStoredFilters';

export function useActiveFilters(): { filterLabels: string[]; resetFilters(): void } {
  const filters = useStoredFilters();
  const origin = useOrigin();
  const saveSettings = useSaveSettings();
  return {
    filterLabels: getActiveFilterLabels(filters, origin !== null),
    resetFilters: () => saveSettings(DEFAULT_FILTERS),
  };
}
