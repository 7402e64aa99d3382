import { useRef, useState } from 'react';

export interface AsyncAction<Parameters extends unknown[] = []> {
  run(...parameters: Parameters): void;
  isPending: boolean;
}

/** `run` ignores calls while `action` is pending, so a double tap runs it once. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  onError: () => void,
): AsyncAction<Parameters> {
  const [isPending, setIsPending] = useState(false);
  // State alone is too late for two taps that arrive before the next render.
  const isPendingRef = useRef(false);

  function run(...parameters: Parameters): void {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    action(...parameters)
      .catch(() => onError())
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return { run, isPending };
}
