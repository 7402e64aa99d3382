import type { ReactElement } from 'react';
import { ListRow, SwitchRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { useExactAlarmSetting } from '@/src/hooks/useExactAlarmSetting';
import { useNotificationSettings } from '@/src/hooks/useNotificationSettings';

export function NotificationsSection(): ReactElement {
  const settings = useNotificationSettings();
  const openExactAlarmSetting = useExactAlarmSetting();
  return (
    <Section title="Notifications">
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title="Allow notifications"
          isChecked={settings.areNotificationsOn}
          onChange={settings.toggleNotifications}
        />
        <SwitchRow
          icon="sunny-outline"
          tone="warning"
          title="Tell me when I can give again"
          description="One notification, that morning"
          isChecked={settings.isEligibilityNotificationOn}
          onChange={settings.toggleEligibilityNotification}
        />
        {openExactAlarmSetting && (
          <ListRow
            icon="timer-outline"
            tone="information"
            title="On-time reminders"
            description="Allow “Alarms & reminders”, or Android may deliver them late"
            onPress={openExactAlarmSetting}
          />
        )}
      </RowGroup>
    </Section>
  );
}
