import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type LabelledAction } from './Button';
import { Row } from './Stack';

interface ButtonPairProps {
  secondary: LabelledAction;
  primary: LabelledAction;
}

/** Two equal buttons that wrap onto separate lines at large text sizes. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  return (
    <Row isWrapping>
      <Button variant="secondary" style={styles.button} {...secondary} />
      <Button haptic="medium" style={styles.button} {...primary} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
