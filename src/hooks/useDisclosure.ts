import { useEffect, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

export interface Disclosure {
  isOpen: boolean;
  open(): void;
  close(): void;
}

/** The open state of a sheet or picker. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  const navigation = useAppNavigation();
  // A native modal would otherwise cover the screen that a notification or a link opens.
  useEffect(() => navigation.addListener('blur', () => setIsOpen(false)), [navigation]);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
