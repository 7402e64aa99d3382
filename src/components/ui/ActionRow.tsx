import type { ReactElement } from 'react';
import { createStylesHook } from '@/src/theme/createStylesHook';
import type { LabelledAction } from './Button';
import { CaptionedTitle } from './CaptionedTitle';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Stack';

interface ActionRowProps extends LabelledAction {
  icon: IconName;
  description: string;
  isPrimary?: boolean;
}

export function ActionRow({
  icon,
  label,
  description,
  isPrimary,
  onPress,
}: ActionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      action={{ label: `${label}, ${description}`, onPress }}
      style={isPrimary && styles.primary}
    >
      <Row>
        <IconTile icon={icon} tone={isPrimary ? 'onAccent' : 'accent'} />
        <CaptionedTitle
          variant="cardTitle"
          title={label}
          caption={description}
          color={isPrimary ? 'onAccent' : 'primary'}
        />
        <Icon name="chevron-forward" size={16} color={isPrimary ? 'onAccent' : 'secondary'} />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((palette) => ({
  primary: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
