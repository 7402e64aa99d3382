import type { ReactElement } from 'react';
import { FilterSheet } from '@/app/events/FilterSheet';
import { ChipRow } from '@/src/components/ui/ChipRow';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { THEME_OPTIONS } from '@/src/constants/options';
import { useActiveFilters } from '@/src/hooks/useActiveFilters';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useDisclosure } from '@/src/hooks/useDisclosure';
import { useSaveSettings, useSettings } from '@/src/hooks/useSettings';

export function PreferencesSection(): ReactElement {
  const { theme } = useSettings();
  const saveSettings = useSaveSettings();
  const { filterLabels } = useActiveFilters();
  const filterSheet = useDisclosure();
  const navigation = useAppNavigation();
  return (
    <Section title="App">
      <RowGroup>
        <ChipRow
          icon="contrast-outline"
          title="Theme"
          options={THEME_OPTIONS}
          selectedValue={theme}
          onSelect={(value) => saveSettings({ theme: value })}
        />
        <ListRow
          icon="options-outline"
          title="Default filters"
          description={filterLabels.join(' · ') || 'Any distance · Any date'}
          onPress={filterSheet.open}
        />
        <ListRow
          icon="archive-outline"
          tone="success"
          title="Backup and restore"
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          tone="neutral"
          title="About and privacy"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
      {filterSheet.isOpen && <FilterSheet onClose={filterSheet.close} />}
    </Section>
  );
}
