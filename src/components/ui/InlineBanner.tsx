import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII, SPACING } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palette';
import { usePalette } from '@/src/theme/usePalette';
import { AppText } from './AppText';
import type { LabelledAction } from './Button';
import { CaptionedTitle } from './CaptionedTitle';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface InlineBannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: LabelledAction;
  onDismiss?(): void;
}

/** Opaque, so that it is also readable over the map. */
export function InlineBanner({
  tone,
  icon,
  title,
  message,
  action,
  onDismiss,
}: InlineBannerProps): ReactElement {
  const styles = useStyles();
  const { surface, border } = usePalette().tones[tone];
  return (
    <View style={styles.background}>
      <View style={[styles.banner, { backgroundColor: surface, borderColor: border }]}>
        <Row style={styles.content}>
          <Icon name={icon} size={20} color={tone} />
          <CaptionedTitle title={title} caption={message} color={tone} />
        </Row>
        <Row gap="xs">
          {action && (
            <Touchable style={styles.action} {...action}>
              <AppText variant="label" style={styles.actionLabel}>
                {action.label}
              </AppText>
            </Touchable>
          )}
          {onDismiss && (
            <IconButton
              variant="plain"
              icon="close"
              label={`Dismiss: ${title}`}
              onPress={onDismiss}
            />
          )}
        </Row>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  background: { backgroundColor: palette.surface, borderRadius: RADII.tile },
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
  // The actions wrap below the text when less than `flexBasis` is left for it.
  content: { flexGrow: 1, flexBasis: 210, padding: SPACING.md },
  action: { paddingHorizontal: SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
