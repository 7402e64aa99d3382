import type { ReactElement } from 'react';
import { ActionRow } from '@/src/components/ui/ActionRow';
import { AppText } from '@/src/components/ui/AppText';
import { IconLabel } from '@/src/components/ui/IconLabel';
import { InlineBanner } from '@/src/components/ui/InlineBanner';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { Column } from '@/src/components/ui/Stack';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { TwoToneTitle } from '@/src/components/ui/TwoToneTitle';
import { APP_NAME } from '@/src/constants/brand';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { type RestoreOutcome, useBackupScreen } from '@/src/hooks/useBackupScreen';
import { MAXIMUM_BACKUP_SIZE_MB } from '@/src/services/backupFile';
import { BACKUP_FORMAT } from '@/src/validators/backup.schema';
import { RestorePreviewSheet } from './RestorePreviewSheet';

const OUTCOME_TEXTS: Record<RestoreOutcome, { title: string; message: string }> = {
  restored: { title: 'Backup restored', message: 'Your history and settings are on this phone.' },
  tooLarge: {
    title: 'This file is too large',
    message: `A backup is at most ${MAXIMUM_BACKUP_SIZE_MB} MB. Nothing was changed.`,
  },
  unreadable: {
    title: 'We couldn’t open this file',
    message: 'Download it to this phone and try again. Nothing was changed.',
  },
  notBackup: {
    title: `This isn’t a ${APP_NAME} backup`,
    message: `Choose the file whose name starts with “${BACKUP_FORMAT}”, as it was exported. Nothing was changed.`,
  },
  damaged: {
    title: 'This backup is damaged',
    message: 'It is incomplete or has been edited. Try another copy. Nothing was changed.',
  },
  newerVersion: {
    title: 'This backup is from a newer version',
    message: `Update ${APP_NAME} and try again. Nothing was changed.`,
  },
};

export function BackupScreen(): ReactElement {
  const { preview, outcome, exportFile, chooseFile, confirmRestore, cancelRestore } =
    useBackupScreen();
  const isRestored = outcome === 'restored';
  useAnnouncement(outcome && OUTCOME_TEXTS[outcome].title);
  return (
    <ScreenContainer header={<StackHeader title="Backup" />}>
      <Column>
        <TwoToneTitle overline="New phone?" title="Keep your history" />
        <AppText color="secondary">
          Your donations and settings are only on this phone. Save them to a file to keep them safe
          or to move them.
        </AppText>
      </Column>
      <Column>
        <ActionRow
          isPrimary
          icon="share-outline"
          label="Export a backup"
          description="You choose where the file goes."
          onPress={exportFile}
        />
        <ActionRow
          icon="download-outline"
          label="Restore from a file"
          description="You see a preview first. Nothing is deleted."
          onPress={chooseFile}
        />
        {outcome && (
          <InlineBanner
            tone={isRestored ? 'success' : 'accent'}
            icon={isRestored ? 'checkmark-circle' : 'alert-circle'}
            {...OUTCOME_TEXTS[outcome]}
          />
        )}
      </Column>
      <IconLabel
        icon="lock-open-outline"
        text="Anyone who has the file can read it. Reminders for drives aren’t included."
      />
      {preview && (
        <RestorePreviewSheet
          preview={preview}
          onConfirm={() => confirmRestore(preview.backup)}
          onCancel={cancelRestore}
        />
      )}
    </ScreenContainer>
  );
}
