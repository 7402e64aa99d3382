import type { ReactElement } from 'react';
import { MilestoneCard } from '@/src/components/donations/MilestoneCard';
import { YearChart } from '@/src/components/donations/YearChart';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { MetricCard } from '@/src/components/ui/MetricCard';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { Section } from '@/src/components/ui/Section';
import { Row } from '@/src/components/ui/Stack';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { useImpactScreen } from '@/src/hooks/useImpactScreen';

export function ImpactScreen(): ReactElement {
  const { impact, control, saveEarlierCount } = useImpactScreen();
  return (
    <ScreenContainer header={<StackHeader title="Your impact" />}>
      <Row isWrapping>
        <MetricCard
          icon="water"
          tone="accent"
          label="Total donations"
          value={String(impact.donationCount)}
        />
        <MetricCard
          icon="flask"
          tone="information"
          label="Litres, roughly"
          value={String(impact.volumeLitres)}
        />
      </Row>
      <Section title="Milestones">
        <MilestoneCard impact={impact} />
      </Section>
      {impact.yearCounts.length > 0 && (
        <Section title="Donations by year">
          <YearChart yearCounts={impact.yearCounts} />
        </Section>
      )}
      <Section title="Been giving for years?">
        <Card>
          <AppText color="secondary">
            Count the donations that aren’t in your history. They add to your total and never change
            when you may donate.
          </AppText>
          <FormTextField
            control={control}
            name="count"
            label="Earlier donations"
            placeholder="0"
            keyboardType="number-pad"
            onSubmitEditing={saveEarlierCount}
          />
          <Button variant="secondary" label="Save" onPress={saveEarlierCount} />
        </Card>
      </Section>
    </ScreenContainer>
  );
}
