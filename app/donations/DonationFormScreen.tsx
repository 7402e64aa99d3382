import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/src/components/ui/Button';
import { ExpandableRowGroup } from '@/src/components/ui/ExpandableRowGroup';
import { FormTextField } from '@/src/components/ui/FormTextField';
import { IconLabel } from '@/src/components/ui/IconLabel';
import { ListRow } from '@/src/components/ui/ListRow';
import { ScreenContainer } from '@/src/components/ui/ScreenContainer';
import { Section } from '@/src/components/ui/Section';
import { StackHeader } from '@/src/components/ui/StackHeader';
import { useDateFormatter } from '@/src/hooks/useDateFormatter';
import { useDonationFormScreen } from '@/src/hooks/useDonationFormScreen';
import type { ScreenProps } from '@/src/types/navigation.types';
import { joinNonEmpty } from '@/src/utils/text.utils';
import { DonationDateField } from './DonationDateField';

export function DonationFormScreen({ route }: ScreenProps<'DonationForm'>): ReactElement {
  const { form, suggestions, applySuggestion, changeDate, isEditing, submitForm, deleteDonation } =
    useDonationFormScreen(route.params);
  const { control } = form;
  const selectedEventId = useWatch({ control, name: 'eventId' });
  const { formatEventPeriod } = useDateFormatter();
  const newDonationTitle = route.params.eventId ? 'Confirm donation' : 'Add donation';

  return (
    <ScreenContainer
      header={<StackHeader title={isEditing ? 'Edit donation' : newDonationTitle} />}
      footer={
        <Button label="Save donation" isPending={submitForm.isPending} onPress={submitForm.run} />
      }
    >
      <DonationDateField control={control} onChange={changeDate} />
      <FormTextField
        control={control}
        name="siteName"
        label="Site (optional)"
        icon="business-outline"
        placeholder="Where you gave blood"
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Anything to remember"
        multiline
        submitBehavior="blurAndSubmit"
      />
      <IconLabel icon="lock-closed-outline" text="Saved only on this phone." />
      {suggestions.length > 0 && (
        <Section title="Was it one of these?">
          <ExpandableRowGroup
            items={suggestions}
            initialCount={3}
            renderRow={(suggestion) => {
              const { event } = suggestion;
              const isSelected = event.id === selectedEventId;
              return (
                <ListRow
                  key={event.id}
                  icon={isSelected ? 'checkmark-circle' : 'water-outline'}
                  tone={isSelected ? 'success' : 'neutral'}
                  title={event.siteName}
                  description={joinNonEmpty(
                    [isSelected && 'Selected', event.town, formatEventPeriod(event)],
                    ' · ',
                  )}
                  onPress={() => applySuggestion(suggestion)}
                />
              );
            }}
          />
        </Section>
      )}
      {isEditing && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Delete donation"
          onPress={deleteDonation.run}
        />
      )}
    </ScreenContainer>
  );
}
