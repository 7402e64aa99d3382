import { createStylesHook } from '@/src/theme/createStylesHook';
import { MINIMUM_TOUCH_SIZE, RADII, SPACING } from '@/src/theme/metrics';
import { FONT_FAMILIES } from '@/src/theme/typography';

export const useFieldStyles = createStylesHook((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: palette.inputSurface,
    borderColor: palette.inputBorder,
    borderRadius: RADII.input,
    borderWidth: 1.5,
  },
  highlightedField: { borderColor: palette.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingVertical: 14,
    color: palette.textPrimary,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
  },
}));
