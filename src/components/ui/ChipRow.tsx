import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '@/src/constants/options';
import { SPACING } from '@/src/theme/metrics';
import { ChipGroup } from './ChipGroup';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface ChipRowProps<Value> {
  icon: IconName;
  title: string;
  description?: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A RowGroup row with its choices below the title. */
export function ChipRow<Value>({
  icon,
  title,
  description,
  ...chipGroupProps
}: ChipRowProps<Value>): ReactElement {
  return (
    <View>
      <ListRow icon={icon} tone="information" title={title} description={description} />
      <View style={styles.chips}>
        <ChipGroup label={title} {...chipGroupProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
