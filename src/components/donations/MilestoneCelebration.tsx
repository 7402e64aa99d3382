import type { ReactElement } from 'react';
import { AppText } from '@/src/components/ui/AppText';
import { FadeInView } from '@/src/components/ui/FadeInView';
import { HeroCard } from '@/src/components/ui/HeroCard';
import { Column, Row } from '@/src/components/ui/Stack';
import { MilestoneBadge } from './MilestoneBadge';

export function MilestoneCelebration({ milestone }: { milestone: number }): ReactElement {
  return (
    <FadeInView>
      <HeroCard tone="warning">
        <Row gap="lg">
          <MilestoneBadge milestone={milestone} isReached />
          <Column gap="xs" isFlexible>
            <AppText variant="overline" color="warning">
              New milestone
            </AppText>
            <AppText variant="title">
              {milestone === 1 ? 'Your first donation!' : `${milestone} donations!`}
            </AppText>
          </Column>
        </Row>
      </HeroCard>
    </FadeInView>
  );
}
