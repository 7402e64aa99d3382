import { donationEventSchema, infoArticleSchema, newsItemSchema } from '@dropby/feed-schema';
import { z } from 'zod';
import type { FeedItemTypes, FeedName } from '@/src/types/feed.types';

// Validating a national feed in one pass would block touch handling for several hundred ms.
const VALIDATION_BATCH_SIZE = 2000;

const ITEM_SCHEMAS: { [Name in FeedName]: z.ZodType<FeedItemTypes[Name]> } = {
  events: donationEventSchema,
  news: newsItemSchema,
  info: infoArticleSchema,
};

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Rejects unless `body` is a JSON array of valid items. Unknown fields are dropped. */
export async function parseFeed<Name extends FeedName>(
  name: Name,
  body: string,
): Promise<FeedItemTypes[Name][]> {
  const values: unknown = JSON.parse(body);
  if (!Array.isArray(values)) {
    throw new Error(`Invalid ${name} response: expected an array, received ${typeof values}`);
  }
  const batchSchema = z.array(ITEM_SCHEMAS[name]);
  const items: FeedItemTypes[Name][] = [];
  while (items.length < values.length) {
    if (items.length > 0) {
      await yieldToEventLoop();
    }
    items.push(
      ...batchSchema.parse(values.slice(items.length, items.length + VALIDATION_BATCH_SIZE)),
    );
  }
  return items;
}
