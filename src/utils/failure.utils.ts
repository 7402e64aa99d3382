import { triggerHaptic } from './haptics.utils';
import { showToast } from './toast.utils';

export function showFailure(title: string, message = 'Please try again.'): void {
  triggerHaptic('error');
  showToast({ type: 'error', title, message });
}

export function showSaveFailure(): void {
  showFailure('We couldn’t save that', 'Check that your phone has free space, then try again.');
}

export function showShareFailure(): void {
  showFailure('We couldn’t open sharing');
}

export function showLinkFailure(): void {
  showFailure('We couldn’t open that', 'No app on this phone can open it.');
}
