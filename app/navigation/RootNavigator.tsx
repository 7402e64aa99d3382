import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { DonationFormScreen } from '@/app/donations/DonationFormScreen';
import { DonationSavedScreen } from '@/app/donations/DonationSavedScreen';
import { ImpactScreen } from '@/app/donations/ImpactScreen';
import { EventDetailsScreen } from '@/app/events/EventDetailsScreen';
import { InfoArticleScreen } from '@/app/info/InfoArticleScreen';
import { NewsArticleScreen } from '@/app/news/NewsArticleScreen';
import { OnboardingScreen } from '@/app/onboarding/OnboardingScreen';
import { QuestionnaireScreen } from '@/app/questionnaire/QuestionnaireScreen';
import { AboutScreen } from '@/app/settings/AboutScreen';
import { BackupScreen } from '@/app/settings/BackupScreen';
import { useExternalNavigation } from '@/src/hooks/useExternalNavigation';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';
import { useSettings } from '@/src/hooks/useSettings';
import type { Palette } from '@/src/theme/palette';
import { usePalette } from '@/src/theme/usePalette';
import type { StackParamList } from '@/src/types/navigation.types';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

function createNavigationTheme(palette: Palette): Theme {
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };
}

export function RootNavigator(): ReactElement {
  const { isOnboardingComplete } = useSettings();
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const animation = useReducedMotion() ? 'fade' : 'default';
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  useExternalNavigation(isReady ? navigationRef : null);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {isOnboardingComplete ? (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* A changed `navigationKey` closes these screens. */}
        <Stack.Group navigationKey={isOnboardingComplete ? 'tabs' : 'onboarding'}>
          <Stack.Screen name="EventDetails" component={EventDetailsScreen} />
          <Stack.Screen name="DonationForm" component={DonationFormScreen} />
          <Stack.Screen name="DonationSaved" component={DonationSavedScreen} />
          <Stack.Screen name="Impact" component={ImpactScreen} />
          <Stack.Screen name="NewsArticle" component={NewsArticleScreen} />
          <Stack.Screen name="InfoArticle" component={InfoArticleScreen} />
          <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
