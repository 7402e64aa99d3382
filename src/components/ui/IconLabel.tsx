import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, type ForegroundColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface IconLabelProps {
  icon: IconName;
  text: string;
  color?: ForegroundColor;
}

export function IconLabel({ icon, text, color = 'secondary' }: IconLabelProps): ReactElement {
  return (
    <Row gap="sm" style={styles.label}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="metadata" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%' },
});
