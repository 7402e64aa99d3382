import { useCallback } from 'react';
import { showLinkFailure } from '@/src/utils/failure.utils';
import { isAllowedLink } from '@/src/utils/url.utils';
import { useRuntime } from './useRuntime';

/** Returns a function that opens a published http, https, mailto or tel URL and ignores others. */
export function useOpenLink(): (url: string) => void {
  const { links } = useRuntime();
  return useCallback(
    (url) => {
      if (isAllowedLink(url)) {
        links.openUrl(url).catch(showLinkFailure);
      }
    },
    [links],
  );
}
