import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { getImpact, type Impact } from '@/src/domain/impact';
import { showSaveFailure } from '@/src/utils/failure.utils';
import { showToast } from '@/src/utils/toast.utils';
import {
  earlierDonationsFormSchema,
  type EarlierDonationsFormValues,
} from '@/src/validators/donationForm.schema';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardGuard } from './useDiscardGuard';
import { useRuntime } from './useRuntime';

interface ImpactScreenState {
  impact: Impact;
  control: Control<EarlierDonationsFormValues>;
  saveEarlierCount(): void;
}

export function useImpactScreen(): ImpactScreenState {
  const { donationsStore } = useRuntime();
  const history = useStore(donationsStore);
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: { count: String(history.earlierDonationCount ?? '') },
    resolver: zodResolver(earlierDonationsFormSchema),
  });
  useDiscardGuard(formState.isDirty);

  async function saveValues({ count }: EarlierDonationsFormValues): Promise<void> {
    const earlierDonationCount = count === '' ? null : Number(count);
    await donationsStore.updateState((current) => ({ ...current, earlierDonationCount }));
    reset({ count });
    Keyboard.dismiss();
    showToast({ type: 'success', title: 'Earlier donations saved' });
  }

  return {
    impact: getImpact(history),
    control,
    saveEarlierCount: useAsyncAction(() => handleSubmit(saveValues)(), showSaveFailure).run,
  };
}
