import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Option } from '@/src/constants/options';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII, SPACING } from '@/src/theme/metrics';
import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  selectedValue: Value;
  isOptionDisabled?(value: Value): boolean;
  onSelect(value: Value): void;
}

export function ChipGroup<Value>(props: ChipGroupProps<Value>): ReactElement {
  const { options, selectedValue, isOptionDisabled, onSelect } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {options.map(({ value, label }) => {
        const isChecked = value === selectedValue;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            isChecked={isChecked}
            isDisabled={isOptionDisabled?.(value)}
            haptic="light"
            onPress={() => onSelect(value)}
          >
            <Row gap="sm" style={[styles.chip, isChecked && styles.checkedChip]}>
              {isChecked && <View style={styles.dot} />}
              <AppText variant="metadata" color={isChecked ? 'primary' : 'secondary'}>
                {label}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.sm },
  chip: {
    marginVertical: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: palette.surface,
    borderColor: palette.tones.neutral.border,
    borderRadius: RADII.full,
    borderWidth: 1,
  },
  checkedChip: {
    backgroundColor: palette.tones.accent.surface,
    borderColor: palette.tones.accent.border,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.full, backgroundColor: palette.accent },
}));
