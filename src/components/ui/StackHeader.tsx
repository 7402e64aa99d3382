import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINIMUM_TOUCH_SIZE, SPACING } from '@/src/theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface StackHeaderProps {
  title?: string;
  /** Shows a close button instead of a back arrow. */
  isClosable?: boolean;
  trailingElement?: ReactNode;
  /** Shown in the centre, instead of `title`. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  isClosable,
  trailingElement,
  children,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={isClosable ? 'close' : 'arrow-back'}
        label={isClosable ? 'Close' : 'Go back'}
        onPress={navigation.goBack}
      />
      <Column isFlexible>
        {children ?? (
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5} isCentered>
            {title}
          </AppText>
        )}
      </Column>
      <View style={styles.trailing}>{trailingElement}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  trailing: { width: MINIMUM_TOUCH_SIZE },
});
