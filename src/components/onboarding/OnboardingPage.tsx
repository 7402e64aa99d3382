import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PulsingRings } from '@/src/components/brand/PulsingRings';
import { Wordmark } from '@/src/components/brand/Wordmark';
import { AppText } from '@/src/components/ui/AppText';
import { FadeInView } from '@/src/components/ui/FadeInView';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useScreenStyles } from '@/src/styles/useScreenStyles';

/** On a shorter screen, or with larger text, the illustration would push the text out of view. */
const MINIMUM_ILLUSTRATED_HEIGHT = 640;

interface OnboardingPageProps {
  illustration: ReactNode;
  overline: string;
  /** The second line is red. */
  titleLines: [string, string];
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function OnboardingPage({
  illustration,
  overline,
  titleLines,
  message,
  footer,
  children,
}: OnboardingPageProps): ReactElement {
  const styles = useScreenStyles();
  const { height, fontScale } = useWindowDimensions();
  useAnnouncement(titleLines.join(' '));
  return (
    <ScreenContainer isDecorated footer={footer}>
      <Wordmark />
      <FadeInView style={styles.centeredContent}>
        {height / fontScale >= MINIMUM_ILLUSTRATED_HEIGHT && (
          <PulsingRings>{illustration}</PulsingRings>
        )}
        <AppText variant="overline" color="secondary" isCentered>
          {overline}
        </AppText>
        <AppText role="heading" variant="display" isCentered>
          {`${titleLines[0]}\n`}
          <AppText variant="display" color="accent">
            {titleLines[1]}
          </AppText>
        </AppText>
        <AppText variant="article" color="secondary" isCentered>
          {message}
        </AppText>
      </FadeInView>
      {children}
    </ScreenContainer>
  );
}
