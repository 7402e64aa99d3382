import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Map: undefined;
  List: undefined;
  News: undefined;
  Info: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EventDetails: { eventId: string };
  /** `donationId` edits a Donation, and `eventId` pre-fills a new one. */
  DonationForm: { donationId?: string; eventId?: string };
  DonationSaved: { newMilestone: number | null };
  Impact: undefined;
  NewsArticle: { newsItemId: string };
  InfoArticle: { articleId: string };
  Questionnaire: undefined;
  Backup: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
