import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ReducedMotionContext, useSystemReducedMotion } from '@/src/hooks/useReducedMotion';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useSettings } from '@/src/hooks/useSettings';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/src/theme/palette';
import { PaletteContext } from '@/src/theme/usePalette';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemPreferences } = useRuntime();
  const { theme } = useSettings();
  const systemScheme = useColorScheme();
  const isMotionReduced = useSystemReducedMotion();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';

  useEffect(() => systemPreferences.applyTheme(theme), [systemPreferences, theme]);

  return (
    <PaletteContext value={isDark ? DARK_PALETTE : LIGHT_PALETTE}>
      <ReducedMotionContext value={isMotionReduced}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ReducedMotionContext>
    </PaletteContext>
  );
}
