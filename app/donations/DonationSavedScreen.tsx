import type { ReactElement } from 'react';
import { CharacterHeading } from '@/src/components/brand/CharacterHeading';
import { EligibilityCard } from '@/src/components/donations/EligibilityCard';
import { MilestoneCelebration } from '@/src/components/donations/MilestoneCelebration';
import { ShareCard } from '@/src/components/donations/ShareCard';
import { ActionRow } from '@/src/components/ui/ActionRow';
import { ButtonPair } from '@/src/components/ui/ButtonPair';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { Section } from '@/src/components/ui/Section';
import { Column } from '@/src/components/ui/Stack';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useDonationSharing } from '@/src/hooks/useDonationSharing';
import { useEligibility } from '@/src/hooks/useEligibility';
import type { ScreenProps } from '@/src/types/navigation.types';

export function DonationSavedScreen({
  route,
  navigation,
}: ScreenProps<'DonationSaved'>): ReactElement {
  const { newMilestone } = route.params;
  const { shareCardRef, shareText, shareImage } = useDonationSharing();
  const eligibility = useEligibility();
  useAnnouncement('Donation saved. Thank you!');

  return (
    <ScreenContainer
      isDecorated
      header={<StackHeader title="Donation saved" isClosable />}
      footer={
        <ButtonPair
          secondary={{ label: 'Share as image', onPress: shareImage }}
          primary={{ label: 'Share the news', onPress: shareText }}
        />
      }
    >
      <CharacterHeading
        expression="happy"
        title="Thank you!"
        message="Someone you may never meet is better off because of you."
      />
      <Column>
        <EligibilityCard eligibility={eligibility} />
        {newMilestone !== null && <MilestoneCelebration milestone={newMilestone} />}
        <ActionRow
          icon="ribbon-outline"
          label="Your impact"
          description="See your total and your badges."
          onPress={() => navigation.navigate('Impact')}
        />
      </Column>
      <Section title="Inspire a friend">
        <ShareCard captureRef={shareCardRef} />
      </Section>
    </ScreenContainer>
  );
}
