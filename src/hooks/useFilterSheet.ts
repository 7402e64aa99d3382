import { useMemo, useState } from 'react';
import { selectEvents } from '@/src/domain/eventSelection';
import type { EventFilters } from '@/src/types/settings.types';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { useEventSelection } from './useEventSelection';
import { useRuntime } from './useRuntime';

interface FilterSheetState {
  draft: EventFilters;
  hasOrigin: boolean;
  matchCount: number;
  changeDraft(changes: Partial<EventFilters>): void;
  applyDraft(): void;
}

export function useFilterSheet(onApplied: () => void): FilterSheetState {
  const { settingsStore } = useRuntime();
  const { context, filters, origin } = useEventSelection();
  const [draft, setDraft] = useState(filters);
  const matchCount = useMemo(() => selectEvents(context, draft, 'date').length, [context, draft]);
  return {
    draft,
    hasOrigin: origin !== null,
    matchCount,
    changeDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    applyDraft: () => void settingsStore.saveSettings(draft).then(onApplied, showSaveFailure),
  };
}
