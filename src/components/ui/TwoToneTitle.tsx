import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Column } from './Stack';

interface TwoToneTitleProps {
  overline: string;
  /** The last word is shown in red. */
  title: string;
}

export function TwoToneTitle({ overline, title }: TwoToneTitleProps): ReactElement {
  const lastWordIndex = title.lastIndexOf(' ') + 1;
  return (
    <Column gap="xs">
      <AppText variant="overline" color="secondary">
        {overline}
      </AppText>
      <AppText role="heading" variant="screenTitle">
        {title.slice(0, lastWordIndex)}
        <AppText variant="screenTitle" color="accent">
          {title.slice(lastWordIndex)}
        </AppText>
      </AppText>
    </Column>
  );
}
