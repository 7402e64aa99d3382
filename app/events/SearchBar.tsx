import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/src/components/ui/IconButton';
import { Column, Row } from '@/src/components/ui/Stack';
import { TextField } from '@/src/components/ui/TextField';
import { useActiveFilters } from '@/src/hooks/useActiveFilters';
import { useDisclosure } from '@/src/hooks/useDisclosure';
import { useTownSearch } from '@/src/hooks/useTownSearch';
import { SPACING } from '@/src/theme/metrics';
import { FilterSheet } from './FilterSheet';

const MAXIMUM_QUERY_LENGTH = 200;

/** Owns the typed text, so that typing does not render the list or the map again. */
export function SearchBar(): ReactElement {
  const { text, errorMessage, isSearching, changeText, submitSearch } = useTownSearch();
  const hasFilters = useActiveFilters().filterLabels.length > 0;
  const filterSheet = useDisclosure();
  return (
    <Row gap="sm" style={styles.bar}>
      <Column isFlexible>
        <TextField
          label="Search for a town or address"
          isLabelHidden
          placeholder="Town or address"
          icon="search"
          value={text}
          errorMessage={errorMessage}
          maxLength={MAXIMUM_QUERY_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={changeText}
          onSubmitEditing={submitSearch}
          trailingElement={
            text !== '' && (
              <View style={styles.submitButton}>
                <IconButton
                  variant="plain"
                  icon="arrow-forward"
                  color="accent"
                  label="Search"
                  isPending={isSearching}
                  onPress={submitSearch}
                />
              </View>
            )
          }
        />
      </Column>
      <View style={styles.filterButton}>
        <IconButton
          icon={hasFilters ? 'options' : 'options-outline'}
          color={hasFilters ? 'accent' : 'primary'}
          label="Filters"
          isSelected={hasFilters}
          onPress={filterSheet.open}
        />
      </View>
      {filterSheet.isOpen && <FilterSheet onClose={filterSheet.close} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-start' },
  submitButton: { marginRight: -SPACING.md },
  filterButton: { marginTop: 1.5 },
});
