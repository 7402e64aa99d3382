import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { selectSearchedOrigin } from '@/src/services/location';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { useRuntime } from './useRuntime';

interface TownSearchState {
  text: string;
  errorMessage: string | null;
  isSearching: boolean;
  changeText(text: string): void;
  submitSearch(): void;
}

export function useTownSearch(): TownSearchState {
  const runtime = useRuntime();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  // A response is ignored after a newer search, and after "Delete all my data" unmounts the tabs.
  const requestCountRef = useRef(0);

  useEffect(
    () => () => {
      requestCountRef.current += 1;
    },
    [],
  );

  async function searchOrigin(query: string): Promise<void> {
    requestCountRef.current += 1;
    const requestNumber = requestCountRef.current;
    setErrorMessage(null);
    setIsSearching(true);
    const result = await runtime.feedClient.geocodeQuery(query).catch(() => 'failed' as const);
    if (requestNumber !== requestCountRef.current) {
      return;
    }
    setIsSearching(false);
    if (result === 'failed') {
      setErrorMessage('We couldn’t search just now. Check your connection and try again.');
    } else if (result === null) {
      setErrorMessage(`We couldn’t find “${query}”. Try a nearby town or a postcode.`);
    } else {
      setText('');
      AccessibilityInfo.announceForAccessibility(`Showing distances from ${result.label}`);
      await selectSearchedOrigin(runtime, result).catch(showSaveFailure);
    }
  }

  return {
    text,
    errorMessage,
    isSearching,
    changeText(nextText) {
      setText(nextText);
      setErrorMessage(null);
    },
    submitSearch() {
      const query = text.replace(/\s+/g, ' ').trim();
      if (query) {
        void searchOrigin(query);
      }
    },
  };
}
