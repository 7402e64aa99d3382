import type { ReactElement } from 'react';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { ChoiceButton } from '@/src/components/ui/ChoiceButton';
import { FieldError } from '@/src/components/ui/FieldError';
import { Column, Row } from '@/src/components/ui/Stack';
import { TextField } from '@/src/components/ui/TextField';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { Question } from '@/src/types/questionnaire.types';

interface QuestionCardProps {
  question: Question;
  input: string | boolean | undefined;
  errorMessage: string | null;
  onChange(input: string | boolean): void;
  onSubmit(): void;
}

export function QuestionCard({
  question,
  input,
  errorMessage,
  onChange,
  onSubmit,
}: QuestionCardProps): ReactElement {
  useAnnouncement(question.text);
  return (
    <Card>
      <AppText role="heading" variant="title">
        {question.text}
      </AppText>
      {question.type === 'number' ? (
        <TextField
          label={question.input.label}
          value={typeof input === 'string' ? input : ''}
          keyboardType={question.input.allowsDecimals ? 'decimal-pad' : 'number-pad'}
          errorMessage={errorMessage}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
      ) : (
        <>
          <Row role="radiogroup" aria-label={question.text}>
            <Column isFlexible>
              <ChoiceButton label="Yes" isChecked={input === true} onPress={() => onChange(true)} />
            </Column>
            <Column isFlexible>
              <ChoiceButton
                label="No"
                isChecked={input === false}
                onPress={() => onChange(false)}
              />
            </Column>
          </Row>
          <FieldError message={errorMessage} />
        </>
      )}
      <AppText color="secondary">
        <AppText variant="label">Why we ask: </AppText>
        {question.explanation}
      </AppText>
    </Card>
  );
}
