import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { RADII } from '@/src/theme/metrics';
import { Card } from './Card';

/** A card that draws a separator between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card isPadded={false} style={styles.group}>
      {rows.map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { borderRadius: RADII.button },
  separator: { height: 1, marginLeft: 58, backgroundColor: palette.border },
}));
