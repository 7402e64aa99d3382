import { z } from 'zod';

const requiredTextSchema = z.string().min(1);
const httpUrlSchema = z.string().regex(/^https?:\/\/\S+$/i, 'expected an http or https URL');

export const instantSchema = z.iso.datetime({ offset: true });

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const donationEventSchema = z.object({
  id: requiredTextSchema,
  siteName: requiredTextSchema,
  address: requiredTextSchema,
  town: requiredTextSchema,
  ...coordinatesSchema.shape,
  startsAt: instantSchema,
  endsAt: instantSchema,
  note: z.string().nullish(),
  updatedAt: instantSchema,
  /** IANA name of the site's time zone. */
  timeZone: requiredTextSchema.nullish(),
  bookingUrl: httpUrlSchema.nullish(),
  /** True when `lat` and `lng` locate the town or postcode instead of the street. */
  isLocationApproximate: z.boolean().nullish(),
});

export const newsItemSchema = z.object({
  id: requiredTextSchema,
  title: requiredTextSchema,
  summary: z.string(),
  bodyHtml: z.string(),
  imageUrl: httpUrlSchema.nullish(),
  publishedAt: instantSchema,
});

/** In display order. */
export const INFO_CATEGORIES = ['before', 'day', 'after', 'who'] as const;

export const infoArticleSchema = z.object({
  id: requiredTextSchema,
  category: z.enum(INFO_CATEGORIES),
  title: requiredTextSchema,
  bodyHtml: z.string(),
  order: z.int32(),
});

export const geocodeResultSchema = z.object({
  ...coordinatesSchema.shape,
  label: requiredTextSchema,
});

export type Coordinates = z.infer<typeof coordinatesSchema>;
export type DonationEvent = z.infer<typeof donationEventSchema>;
export type NewsItem = z.infer<typeof newsItemSchema>;
export type InfoCategory = (typeof INFO_CATEGORIES)[number];
export type InfoArticle = z.infer<typeof infoArticleSchema>;
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
