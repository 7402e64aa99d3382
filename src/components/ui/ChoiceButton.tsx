import type { ReactElement } from 'react';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII, SPACING } from '@/src/theme/metrics';
import { joinNonEmpty } from '@/src/utils/text.utils';
import type { LabelledAction } from './Button';
import { CaptionedTitle } from './CaptionedTitle';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChoiceButtonProps extends LabelledAction {
  description?: string;
  isChecked: boolean;
}

export function ChoiceButton({
  label,
  description,
  isChecked,
  onPress,
}: ChoiceButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={joinNonEmpty([label, description], ', ')}
      isChecked={isChecked}
      haptic="light"
      style={[styles.button, isChecked && styles.checkedButton]}
      onPress={onPress}
    >
      <Icon
        name={isChecked ? 'radio-button-on' : 'radio-button-off'}
        size={20}
        color={isChecked ? 'accent' : 'secondary'}
      />
      <CaptionedTitle variant="cardTitle" title={label} caption={description} />
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.md,
    padding: 14,
    backgroundColor: palette.surface,
    borderColor: palette.tones.neutral.border,
    borderRadius: RADII.input,
    borderWidth: 1.5,
  },
  checkedButton: {
    backgroundColor: palette.tones.accent.surface,
    borderColor: palette.tones.accent.border,
  },
}));
