import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextVariant } from '@/src/theme/typography';
import { AppText, type ForegroundColor } from './AppText';

interface CaptionedTitleProps {
  title: string;
  caption?: string | null;
  variant?: TextVariant;
  color?: ForegroundColor;
}

/** Fills the remaining width of a row. */
export function CaptionedTitle({
  title,
  caption,
  variant = 'label',
  color,
}: CaptionedTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant={variant} color={color}>
        {title}
      </AppText>
      {caption ? (
        <AppText variant="caption" color={color === 'onAccent' ? color : 'secondary'}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
