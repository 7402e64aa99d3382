import { APP_NAME } from './brand';

export const NOTIFICATIONS_DENIED_TEXT = {
  title: `Notifications are off for ${APP_NAME}`,
  message: 'Allow them in your phone’s settings so that we can remind you.',
};

export const LOCATION_DENIED_TEXT = {
  title: `Location is off for ${APP_NAME}`,
  message: 'Allow it in your phone’s settings, or search for a town instead.',
};

export const CALENDAR_DENIED_TEXT = {
  title: `Calendar access is off for ${APP_NAME}`,
  message: 'Allow it in your phone’s settings to add this drive.',
};
