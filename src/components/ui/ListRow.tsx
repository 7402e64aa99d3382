import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { SPACING } from '@/src/theme/metrics';
import type { Tone } from '@/src/theme/palette';
import { usePalette } from '@/src/theme/usePalette';
import { joinNonEmpty } from '@/src/utils/text.utils';
import type { LabelledAction } from './Button';
import { CaptionedTitle } from './CaptionedTitle';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface RowContentProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string | null;
}

function RowContent({
  icon,
  tone,
  title,
  description,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  return (
    <Row style={styles.content}>
      <IconTile icon={icon} tone={tone} size={34} />
      <CaptionedTitle title={title} caption={description} />
      {children}
    </Row>
  );
}

function getRowLabel({ title, description }: RowContentProps): string {
  return joinNonEmpty([title, description], ', ');
}

interface ListRowProps extends RowContentProps {
  /** A separate button at the row's end, which replaces the chevron. */
  secondaryAction?: LabelledAction & { icon: IconName };
  onPress?(): void;
}

export function ListRow({ secondaryAction, onPress, ...content }: ListRowProps): ReactElement {
  return (
    <Row gap="xs">
      {onPress ? (
        <Touchable label={getRowLabel(content)} style={styles.flexible} onPress={onPress}>
          <RowContent {...content}>
            {!secondaryAction && <Icon name="chevron-forward" size={15} color="tertiary" />}
          </RowContent>
        </Touchable>
      ) : (
        <View style={styles.flexible}>
          <RowContent {...content} />
        </View>
      )}
      {secondaryAction && <IconButton variant="plain" color="secondary" {...secondaryAction} />}
    </Row>
  );
}

interface SwitchRowProps extends RowContentProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is the control, because the native switch is smaller than a touch target. */
export function SwitchRow({ isChecked, onChange, ...content }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      label={getRowLabel(content)}
      isChecked={isChecked}
      haptic="light"
      onPress={() => onChange(!isChecked)}
    >
      <RowContent {...content}>
        <View aria-hidden style={styles.inert}>
          <Switch
            value={isChecked}
            trackColor={{ true: palette.accent, false: palette.inputBorder }}
            thumbColor={palette.textOnAccent}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.md },
  flexible: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
