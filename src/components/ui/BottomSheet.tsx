import type { ReactElement, ReactNode } from 'react';
import { Animated, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTransitionValue } from '@/src/hooks/useTransitionValue';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII, SPACING } from '@/src/theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { ToastHost } from './ToastHost';

interface BottomSheetProps {
  title: string;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

/** The sheet is open while the component is mounted. */
export function BottomSheet({ title, footer, children, onClose }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useTransitionValue(1, 250);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [400, 0] });
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity: progress }]}>
          <Pressable accessible={false} style={styles.backdrop} onPress={onClose} />
        </Animated.View>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + SPACING.lg, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.handle} />
          <Row style={styles.header}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
          </Row>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          {footer ? <Column style={styles.footer}>{footer}</Column> : null}
        </Animated.View>
      </View>
      {/* A native modal covers the root toast. */}
      <ToastHost />
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { flex: 1, backgroundColor: palette.backdrop },
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.surface,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.md,
    backgroundColor: palette.tones.neutral.border,
    borderRadius: RADII.full,
  },
  header: { justifyContent: 'space-between', paddingLeft: SPACING.xl, paddingRight: SPACING.sm },
  content: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm, gap: SPACING.lg },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
}));
