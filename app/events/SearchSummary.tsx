import type { ReactElement } from 'react';
import { IconLabel } from '@/src/components/ui/IconLabel';
import { useActiveFilters } from '@/src/hooks/useActiveFilters';
import { useOrigin } from '@/src/hooks/useOrigin';
import { getOriginName } from '@/src/utils/eventText.utils';

/** Names the origin and the active filters. */
export function SearchSummary(): ReactElement {
  const origin = useOrigin();
  const { filterLabels } = useActiveFilters();
  const originText = origin ? `From ${getOriginName(origin)}` : 'All towns';
  return <IconLabel icon="location-outline" text={[originText, ...filterLabels].join(' · ')} />;
}
