import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Stack';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="overline" color="secondary">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
