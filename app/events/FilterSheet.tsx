import type { ReactElement } from 'react';
import { AppText } from '@/src/components/ui/AppText';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ButtonPair } from '@/src/components/ui/ButtonPair';
import { ChipGroup } from '@/src/components/ui/ChipGroup';
import { IconLabel } from '@/src/components/ui/IconLabel';
import { SwitchRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { DEFAULT_FILTERS } from '@/src/constants/defaultSettings';
import { DATE_RANGE_OPTIONS, DISTANCE_OPTIONS } from '@/src/constants/options';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useFilterSheet } from '@/src/hooks/useFilterSheet';
import { formatCount } from '@/src/utils/text.utils';

export function FilterSheet({ onClose }: { onClose(): void }): ReactElement {
  const { draft, hasOrigin, matchCount, changeDraft, applyDraft } = useFilterSheet(onClose);
  const matchText = formatCount(matchCount, 'matching event');
  useAnnouncement(matchText);

  const footer = (
    <>
      <AppText variant="label" color="secondary" isCentered>
        {matchText}
      </AppText>
      <ButtonPair
        secondary={{ label: 'Reset', onPress: () => changeDraft(DEFAULT_FILTERS) }}
        primary={{ label: 'Apply', onPress: applyDraft }}
      />
    </>
  );

  return (
    <BottomSheet title="Filters" footer={footer} onClose={onClose}>
      <Section title="Distance">
        <ChipGroup
          label="Distance"
          options={DISTANCE_OPTIONS}
          selectedValue={hasOrigin ? draft.filterDistanceKm : null}
          isOptionDisabled={(distanceKm) => !hasOrigin && distanceKm !== null}
          onSelect={(filterDistanceKm) => changeDraft({ filterDistanceKm })}
        />
        {!hasOrigin && (
          <IconLabel
            icon="information-circle-outline"
            text="Search for a town or use your location to filter by distance."
          />
        )}
      </Section>
      <Section title="Date">
        <ChipGroup
          label="Date"
          options={DATE_RANGE_OPTIONS}
          selectedValue={draft.filterDays}
          onSelect={(filterDays) => changeDraft({ filterDays })}
        />
      </Section>
      <RowGroup>
        <SwitchRow
          icon="checkmark-circle-outline"
          tone="success"
          title="Only when I can donate"
          isChecked={draft.filterEligibleOnly}
          onChange={(filterEligibleOnly) => changeDraft({ filterEligibleOnly })}
        />
        <SwitchRow
          icon="heart-outline"
          title="Favourite sites"
          isChecked={draft.filterFavouritesOnly}
          onChange={(filterFavouritesOnly) => changeDraft({ filterFavouritesOnly })}
        />
      </RowGroup>
    </BottomSheet>
  );
}
