import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII, SPACING } from '@/src/theme/metrics';
import type { ToastContent } from '@/src/utils/toast.utils';
import { InlineBanner } from './InlineBanner';

const APPEARANCES = {
  success: { tone: 'success', icon: 'checkmark-circle' },
  error: { tone: 'accent', icon: 'alert-circle' },
} as const;

function ToastCard({ type, title, message, action }: ToastContent): ReactElement {
  const styles = useStyles();

  function handleActionPress(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View testID="toast" style={styles.card}>
      <InlineBanner
        {...APPEARANCES[type]}
        title={title}
        message={message}
        action={action && { label: action.label, onPress: handleActionPress }}
      />
    </View>
  );
}

// A hidden toast only moves off screen, where a screen reader would still find it.
const TOAST_RENDERERS: ToastConfig = {
  custom: ({ props, isVisible }) => (isVisible ? <ToastCard {...props} /> : null),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast type="custom" config={TOAST_RENDERERS} topOffset={insets.top + SPACING.sm} />;
}

const useStyles = createStylesHook((palette) => ({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: SPACING.md,
    borderRadius: RADII.tile,
    boxShadow: palette.floatingShadow,
  },
}));
