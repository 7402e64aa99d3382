import type { Coordinates } from '@dropby/feed-schema';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { CalendarDate } from '@/src/domain/calendarDate';
import type { ThemePreference } from './settings.types';

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

/** `requestable`: the system can still prompt. `blocked`: only the system settings can grant. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';

export interface DevicePosition extends Coordinates {
  isApproximate: boolean;
}

export interface LocationProvider {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** May never settle. Only a user-initiated request may open a system dialog. */
  getPosition(options: { isUserInitiated: boolean }): Promise<DevicePosition>;
}

export interface NetworkMonitor {
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}

export interface RegionalSettings {
  languageTag: string;
  /** Null when the locale decides. */
  uses24HourClock: boolean | null;
  timeZone: string | null;
}

export interface SystemPreferences {
  getRegionalSettings(): RegionalSettings;
  /** Makes native dialogs, pickers and the keyboard follow `theme`. */
  applyTheme(theme: ThemePreference): void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmationDialog {
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
}

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Android only. */
  openExactAlarmSettings(): Promise<void>;
  /** Also reports the URL that launched the app. Returns the unsubscribe function. */
  subscribeToUrls(listener: (url: string) => void): () => void;
}

export interface ShareSheet {
  shareText(message: string): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface Files {
  shareJsonFile(fileName: string, content: string): Promise<void>;
  shareViewAsImage(fileName: string, viewRef: RefObject<View | null>): Promise<void>;
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteTemporaryFiles(): Promise<void>;
}

export interface CalendarEntry {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
  timeZone?: string;
}

export interface DeviceCalendar {
  /** `opened` does not mean saved: Android does not report the user's choice. */
  openEntryDialog(entry: CalendarEntry): Promise<'opened' | 'permissionDenied'>;
}

/** The picker is open while the component is mounted. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  onConfirm(date: CalendarDate): void;
  onDismiss(): void;
}
