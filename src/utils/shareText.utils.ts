import type { DonationEvent } from '@dropby/feed-schema';
import { APP_NAME, TAGLINE } from '@/src/constants/brand';
import { getFullAddress } from '@/src/domain/site';
import type { DateFormatter } from './dateFormatter.utils';
import { joinNonEmpty } from './text.utils';

function formatPromotion(appLink: string | null): string {
  return joinNonEmpty([`Find a blood drive near you with ${APP_NAME}. ${TAGLINE}`, appLink], '\n');
}

export function formatEventShareText(
  event: DonationEvent,
  dateFormatter: DateFormatter,
  appLink: string | null,
): string {
  const details = [
    `Give blood at ${event.siteName}`,
    dateFormatter.formatEventPeriod(event),
    getFullAddress(event),
    event.bookingUrl && `Book: ${event.bookingUrl}`,
  ];
  return `${joinNonEmpty(details, '\n')}\n\n${formatPromotion(appLink)}`;
}

export function formatDonationShareText(appLink: string | null): string {
  const message = 'I gave blood! A little of my time could be the rest of someone’s life. Join me?';
  return `${message}\n\n${formatPromotion(appLink)}`;
}
