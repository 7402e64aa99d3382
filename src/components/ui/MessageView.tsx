import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScreenStyles } from '@/src/styles/useScreenStyles';
import { SPACING } from '@/src/theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';

interface MessageViewProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** The empty or error state of a screen. Its parent must scroll. */
export function MessageView({ icon, title, message, children }: MessageViewProps): ReactElement {
  const screenStyles = useScreenStyles();
  return (
    <View style={[screenStyles.centeredContent, styles.container]}>
      <IconTile icon={icon} size={84} />
      <Column gap="sm">
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      </Column>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.md },
  actions: { alignSelf: 'stretch' },
});
