import type { ReactElement } from 'react';
import { CharacterHeading } from '@/src/components/brand/CharacterHeading';
import { FemaleLimitHint } from '@/src/components/donations/FemaleLimitHint';
import { StaffAdviceCard } from '@/src/components/questionnaire/StaffAdviceCard';
import { AppText } from '@/src/components/ui/AppText';
import { ButtonPair } from '@/src/components/ui/ButtonPair';
import { InlineBanner } from '@/src/components/ui/InlineBanner';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { Section } from '@/src/components/ui/Section';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { evaluateQuestionnaire } from '@/src/domain/questionnaire';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useAppNavigation } from '@/src/hooks/useAppNavigation';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useEligibility } from '@/src/hooks/useEligibility';
import { useOpenMap } from '@/src/hooks/useOpenMap';
import type { Answer } from '@/src/types/questionnaire.types';
import { joinNonEmpty } from '@/src/utils/text.utils';

const RESULT_HEADINGS = {
  likely: {
    expression: 'happy',
    title: 'Likely eligible',
    titleColor: 'success',
    message: 'Nothing in your answers stands in the way. Pick a drive and drop by!',
  },
  wait: {
    expression: 'sympathetic',
    title: 'Not now',
    message: 'It’s only a pause. Meanwhile, you could share a drive with a friend.',
  },
  no: {
    expression: 'sympathetic',
    title: 'Not eligible',
    message:
      'Thank you for wanting to help. You still can: find a drive and share it with someone who can give.',
  },
} as const;

interface QuestionnaireResultProps {
  answers: Record<string, Answer>;
  onRetake(): void;
}

export function QuestionnaireResult({ answers, onRetake }: QuestionnaireResultProps): ReactElement {
  const { today, deferralEndDate, lastDonationDate, isFemaleLimitRelevant } = useEligibility();
  const { formatCalendarDate } = useDateFormatter();
  const navigation = useAppNavigation();
  const openMap = useOpenMap();
  const { result, reasons, waitUntil } = evaluateQuestionnaire({
    answers,
    today,
    nextEligibleDate: deferralEndDate,
  });
  const heading = RESULT_HEADINGS[result];
  const waitText = waitUntil && `Wait until ${formatCalendarDate(waitUntil)}`;
  useAnnouncement(joinNonEmpty([heading.title, waitText], '. '));

  return (
    <ScreenContainer
      isDecorated
      header={<StackHeader title="Your result" isClosable />}
      footer={
        <ButtonPair
          secondary={{ label: 'Retake', onPress: onRetake }}
          primary={{ label: 'Find an event', onPress: openMap }}
        />
      }
    >
      <CharacterHeading {...heading}>
        {waitText ? (
          <AppText variant="heading" color="warning" isCentered>
            {waitText}
          </AppText>
        ) : null}
      </CharacterHeading>
      {reasons.length > 0 && (
        <Section title="Here’s why">
          <RowGroup>
            {reasons.map((reason) => (
              <ListRow
                key={reason}
                icon="information-circle-outline"
                tone="warning"
                title={reason}
              />
            ))}
          </RowGroup>
          {waitUntil !== null && waitUntil !== deferralEndDate && (
            <AppText color="secondary">
              We count from today, so your real wait may end sooner or later.
            </AppText>
          )}
        </Section>
      )}
      {isFemaleLimitRelevant && <FemaleLimitHint />}
      <StaffAdviceCard />
      {!lastDonationDate && (
        <InlineBanner
          tone="information"
          icon="water-outline"
          title="No donation recorded"
          message="If you gave blood in the last year, add it so that we can count it."
          action={{ label: 'Add donation', onPress: () => navigation.navigate('DonationForm', {}) }}
        />
      )}
    </ScreenContainer>
  );
}
