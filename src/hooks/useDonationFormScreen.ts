import { useState } from 'react';
import { removeDonation } from '@/src/domain/donationHistory';
import { confirmDestructiveAction } from '@/src/services/confirmDestructiveAction';
import { createDonationIdentity, saveDonation } from '@/src/services/donations';
import type { StackParamList } from '@/src/types/navigation.types';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { triggerHaptic } from '@/src/utils/haptics.utils';
import type { DonationFormValues } from '@/src/validators/donationForm.schema';
import { useAppNavigation } from './useAppNavigation';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useConfirmInterval } from './useConfirmInterval';
import { useDiscardGuard } from './useDiscardGuard';
import { type DonationForm, useDonationForm } from './useDonationForm';
import { useRuntime } from './useRuntime';

interface DonationFormScreenState extends DonationForm {
  isEditing: boolean;
  submitForm: AsyncAction;
  deleteDonation: AsyncAction;
}

export function useDonationFormScreen({
  donationId,
  eventId,
}: StackParamList['DonationForm']): DonationFormScreenState {
  const runtime = useRuntime();
  const { donationsStore, dialog } = runtime;
  const navigation = useAppNavigation();
  const confirmInterval = useConfirmInterval();
  const [editedDonation] = useState(() =>
    donationsStore.getState().donations.find(({ id }) => id === donationId),
  );
  // One id per form, so saving twice cannot add a second Donation.
  const [{ id, createdAt }] = useState(() => editedDonation ?? createDonationIdentity(runtime));
  const donationForm = useDonationForm(editedDonation, eventId);
  const disableDiscardGuard = useDiscardGuard(donationForm.form.formState.isDirty);

  async function saveValues(values: DonationFormValues): Promise<void> {
    const donation = { ...values, id, createdAt, note: values.note || null };
    if (!(await confirmInterval(removeDonation(donationsStore.getState(), id), values.date))) {
      return;
    }
    const { newMilestone } = await saveDonation(runtime, donation);
    triggerHaptic('success');
    disableDiscardGuard();
    if (editedDonation) {
      navigation.goBack();
    } else {
      navigation.replace('DonationSaved', { newMilestone });
    }
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction(dialog, {
      title: 'Delete this donation?',
      message: 'Your next eligible date may change.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await donationsStore.updateState((history) => removeDonation(history, id));
      disableDiscardGuard();
      navigation.goBack();
    }
  }

  return {
    ...donationForm,
    isEditing: editedDonation !== undefined,
    submitForm: useAsyncAction(
      () => donationForm.form.handleSubmit(saveValues, () => triggerHaptic('warning'))(),
      showSaveFailure,
    ),
    deleteDonation: useAsyncAction(confirmAndDelete, showSaveFailure),
  };
}
