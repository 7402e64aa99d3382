import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';
import { EligibilityCard } from '@/src/components/donations/EligibilityCard';
import { Button } from '@/src/components/ui/Button';
import { TabScreenContainer } from '@/src/components/ui/ScreenContainer';
import { TwoToneTitle } from '@/src/components/ui/TwoToneTitle';
import { useDeleteUserData } from '@/src/hooks/useDeleteUserData';
import { useEligibility } from '@/src/hooks/useEligibility';
import { useScreenStyles } from '@/src/styles/useScreenStyles';
import { DonorSection } from './DonorSection';
import { HistorySection } from './HistorySection';
import { NotificationsSection } from './NotificationsSection';
import { PreferencesSection } from './PreferencesSection';
import { RemindersSection } from './RemindersSection';

export function SettingsScreen(): ReactElement {
  const eligibility = useEligibility();
  const deleteUserData = useDeleteUserData();
  const styles = useScreenStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return (
    <TabScreenContainer>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.scrollContent}>
        <TwoToneTitle overline="Only on this phone" title="Your settings" />
        <EligibilityCard eligibility={eligibility} />
        <DonorSection />
        <HistorySection />
        <RemindersSection />
        <NotificationsSection />
        <PreferencesSection />
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete all my data"
          onPress={deleteUserData.run}
        />
      </ScrollView>
    </TabScreenContainer>
  );
}
