import type { PermissionState } from './device.types';

export class PermissionDenied extends Error {
  constructor() {
    super('Notification permission is not granted');
    this.name = 'PermissionDenied';
  }
}

export interface Notifier {
  /** Resolves with the notification id. Throws `PermissionDenied` and never prompts. */
  schedule(fireAt: Date, title: string, body: string): Promise<string>;
  /** Also removes the notification if it has been delivered. */
  cancel(notificationId: string): Promise<void>;
  /** Removes pending and delivered notifications. */
  cancelAll(): Promise<void>;
  getPendingIds(): Promise<string[]>;
  getPermission(): Promise<PermissionState>;
  /** Shows the system prompt unless the permission is granted or blocked. */
  requestPermission(): Promise<PermissionState>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
}
