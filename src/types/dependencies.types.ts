import type { ComponentType } from 'react';
import type {
  Clock,
  ConfirmationDialog,
  DatePickerProps,
  DeviceCalendar,
  Files,
  Links,
  LocationProvider,
  NetworkMonitor,
  ShareSheet,
  SystemPreferences,
} from './device.types';
import type { FeedClient } from './feed.types';
import type { MapCanvasProps } from './map.types';
import type { Notifier } from './notifier.types';
import type { KeyValueStorage } from './storage.types';

export interface AppDependencies {
  appVersion: string;
  /** Public download page, appended to shared text. */
  appLink: string | null;
  privacyPolicyUrl: string | null;
  createId(): string;
  clock: Clock;
  storage: KeyValueStorage;
  feedClient: FeedClient;
  networkMonitor: NetworkMonitor;
  locationProvider: LocationProvider;
  notifier: Notifier;
  systemPreferences: SystemPreferences;
  dialog: ConfirmationDialog;
  links: Links;
  shareSheet: ShareSheet;
  files: Files;
  calendar: DeviceCalendar;
  DatePicker: ComponentType<DatePickerProps>;
  /** Null in a build without a Google Maps key. */
  MapCanvas: ComponentType<MapCanvasProps> | null;
}
