import { createStylesHook } from '@/src/theme/createStylesHook';
import { SPACING } from '@/src/theme/metrics';

/** The layout that all screens share. */
export const useScreenStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background, overflow: 'hidden' },
  flexible: { flex: 1 },
  scrollContent: { flexGrow: 1, padding: SPACING.xl, paddingTop: SPACING.md, gap: SPACING.xl },
  listContent: { flexGrow: 1, padding: SPACING.xl, paddingTop: SPACING.md, gap: SPACING.md },
  centeredContent: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  footer: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md, gap: SPACING.sm },
}));
