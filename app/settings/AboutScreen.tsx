import type { ReactElement } from 'react';
import { Wordmark } from '@/src/components/brand/Wordmark';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { HeroCard } from '@/src/components/ui/HeroCard';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { Section } from '@/src/components/ui/Section';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { useOpenLink } from '@/src/hooks/useOpenLink';
import { useRuntime } from '@/src/hooks/useRuntime';

const LOCAL_DATA = [
  {
    icon: 'water-outline',
    title: 'Donations, reminders and settings',
    description:
      'They aren’t in cloud backups. Your phone’s own phone-to-phone transfer may copy them, and so does a backup file that you export.',
  },
  {
    icon: 'navigate-outline',
    title: 'Your location',
    description: 'Used here to work out distances. We never store or send it.',
  },
  {
    icon: 'help-circle-outline',
    title: 'Questionnaire answers',
    description: 'Forgotten as soon as you close the questionnaire.',
  },
] as const;

const TRANSMITTED_DATA = [
  {
    icon: 'search-outline',
    title: 'Town searches',
    description: 'What you type goes to our server to find the place. It isn’t logged.',
  },
  {
    icon: 'map-outline',
    title: 'Map tiles',
    description:
      'They come from Google, which sees the area you look at and your internet address.',
  },
  {
    icon: 'image-outline',
    title: 'Pictures in articles',
    description: 'They load from the publisher’s website, which sees your internet address.',
  },
] as const;

const CREDITS = [
  {
    title: 'GeoNames',
    description: 'Towns and postcodes, CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    title: 'OpenAddresses',
    description: 'Street addresses, where available',
    url: 'https://openaddresses.io',
  },
  { title: 'Inter', description: 'Typeface, SIL Open Font License', url: 'https://rsms.me/inter' },
  { title: 'Ionicons', description: 'Icons, MIT License', url: 'https://ionic.io/ionicons' },
];

export function AboutScreen(): ReactElement {
  const { appVersion, privacyPolicyUrl } = useRuntime();
  const openLink = useOpenLink();
  return (
    <ScreenContainer header={<StackHeader title="About and privacy" />}>
      <HeroCard tone="accent">
        <Wordmark />
        <AppText color="secondary">
          No account, no adverts, no tracking. The app is a guide to whole blood donation, not
          medical advice: staff at the drive always decide.
        </AppText>
        <AppText variant="metadata" color="secondary">
          Version {appVersion}
        </AppText>
      </HeroCard>
      <Section title="Stays on your phone">
        <RowGroup>
          {LOCAL_DATA.map((row) => (
            <ListRow key={row.title} tone="success" {...row} />
          ))}
        </RowGroup>
      </Section>
      <Section title="Leaves your phone">
        <RowGroup>
          {TRANSMITTED_DATA.map((row) => (
            <ListRow key={row.title} tone="warning" {...row} />
          ))}
        </RowGroup>
      </Section>
      {privacyPolicyUrl ? (
        <Button
          variant="secondary"
          icon="open-outline"
          label="Privacy policy"
          onPress={() => openLink(privacyPolicyUrl)}
        />
      ) : null}
      <Section title="Credits">
        <RowGroup>
          {CREDITS.map(({ url, ...row }) => (
            <ListRow
              key={url}
              icon="open-outline"
              tone="neutral"
              {...row}
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScreenContainer>
  );
}
