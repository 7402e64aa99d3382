import { useMemo } from 'react';
import type { Origin } from '@/src/domain/distance';
import type { IndexedEvent } from '@/src/domain/eventIndex';
import { selectEvents, type SelectionContext } from '@/src/domain/eventSelection';
import type { FeedState } from '@/src/types/feed.types';
import type { Settings } from '@/src/types/settings.types';
import { useEventSelection } from './useEventSelection';
import { useSaveSettings, useSettings } from './useSettings';

interface EventListScreenState {
  feed: FeedState;
  events: IndexedEvent[];
  context: SelectionContext;
  origin: Origin | null;
  sortBy: Settings['sortBy'];
  changeSort(sortBy: Settings['sortBy']): void;
}

export function useEventListScreen(): EventListScreenState {
  const { feed, context, filters, origin } = useEventSelection();
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const sortBy = origin ? settings.sortBy : 'date';
  const events = useMemo(() => selectEvents(context, filters, sortBy), [context, filters, sortBy]);
  return {
    feed,
    events,
    context,
    origin,
    sortBy,
    changeSort: (value) => saveSettings({ sortBy: value }),
  };
}
