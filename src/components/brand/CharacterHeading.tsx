import type { ReactElement, ReactNode } from 'react';
import { AppText, type ForegroundColor } from '@/src/components/ui/AppText';
import { Column } from '@/src/components/ui/Stack';
import { DropCharacter, type Expression } from './DropCharacter';

interface CharacterHeadingProps {
  expression: Expression;
  title: string;
  titleColor?: ForegroundColor;
  message: string;
  /** Shown between `title` and `message`. */
  children?: ReactNode;
}

/** The top of a screen that reports an outcome. */
export function CharacterHeading({
  expression,
  title,
  titleColor,
  message,
  children,
}: CharacterHeadingProps): ReactElement {
  return (
    <Column gap="sm">
      <DropCharacter expression={expression} fillFraction={1} height={104} />
      <AppText role="heading" variant="display" color={titleColor} isCentered>
        {title}
      </AppText>
      {children}
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
    </Column>
  );
}
