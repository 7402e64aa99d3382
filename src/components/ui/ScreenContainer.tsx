import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenStyles } from '@/src/styles/useScreenStyles';
import { BackgroundCircles } from './BackgroundCircles';

/** For tab screens, whose bottom inset belongs to the tab bar. */
export function TabScreenContainer({ children }: { children: ReactNode }): ReactElement {
  const styles = useScreenStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

interface ScreenContainerProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  isDecorated?: boolean;
  children: ReactNode;
}

/** For stack screens. The content scrolls between the header and the footer. */
export function ScreenContainer({
  header,
  footer,
  isDecorated,
  children,
}: ScreenContainerProps): ReactElement {
  const styles = useScreenStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isDecorated && <BackgroundCircles />}
      {/* Edge-to-edge Android does not resize the window for the keyboard either. */}
      <KeyboardAvoidingView behavior="padding" style={styles.flexible}>
        {header}
        <ScrollView
          contentContainerStyle={styles.scrollContent}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
