import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII, SPACING } from '@/src/theme/metrics';

/** Google's terms require its logo, at the bottom of the map, to stay visible. */
const MAP_LOGO_HEIGHT = 32;

export const useEventMapStyles = createStylesHook((palette) => ({
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: MAP_LOGO_HEIGHT,
    pointerEvents: 'box-none',
  },
  controls: { flexShrink: 1, gap: SPACING.sm, pointerEvents: 'box-none' },
  banners: { flexGrow: 0 },
  scrollContent: { gap: SPACING.sm },
  buttons: { alignItems: 'flex-end', justifyContent: 'space-between', pointerEvents: 'box-none' },
  panel: {
    padding: SPACING.sm,
    gap: SPACING.sm,
    backgroundColor: palette.background,
    borderColor: palette.border,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    boxShadow: palette.floatingShadow,
  },
  summary: { paddingHorizontal: SPACING.sm, paddingBottom: 2 },
  bottomPanel: { flexShrink: 1, maxHeight: '75%', gap: 0 },
  markerCard: { maxHeight: 290 },
  markerCardHeader: {
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    paddingLeft: SPACING.md,
  },
  chip: {
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    backgroundColor: palette.surface,
    borderRadius: RADII.card,
    boxShadow: palette.floatingShadow,
  },
}));
