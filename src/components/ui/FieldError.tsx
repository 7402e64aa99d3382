import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { IconLabel } from './IconLabel';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <View accessible role="alert">
      <IconLabel icon="alert-circle" text={message} color="accent" />
    </View>
  ) : null;
}
