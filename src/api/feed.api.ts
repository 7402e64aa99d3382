import { geocodeResultSchema } from '@dropby/feed-schema';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { FeedClient } from '@/src/types/feed.types';
import { parseFeed } from './parseFeed';

const REQUEST_TIMEOUT_MS = 10_000;

export function createFeedClient(httpClient: AxiosInstance): FeedClient {
  async function fetchText(
    path: string,
    config?: AxiosRequestConfig,
  ): Promise<AxiosResponse<string>> {
    // On iOS, axios's `timeout` measures idle time instead of the whole request.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await httpClient.get(path, {
        ...config,
        signal: controller.signal,
        responseType: 'text',
      });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    // The native HTTP cache revalidates with the ETag and reports a 304 as a 200.
    async fetchFeed(name, previousContent) {
      const { data: body } = await fetchText(`/${name}`);
      if (previousContent && body === previousContent.body) {
        return previousContent;
      }
      return { body, items: await parseFeed(name, body) };
    },

    async geocodeQuery(query) {
      const response = await fetchText('/geocode', {
        params: { q: query },
        validateStatus: (status) => status === 200 || status === 404,
      });
      return response.status === 404 ? null : geocodeResultSchema.parse(JSON.parse(response.data));
    },
  };
}
