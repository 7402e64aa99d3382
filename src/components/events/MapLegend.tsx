import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { Row } from '@/src/components/ui/Stack';
import { Touchable } from '@/src/components/ui/Touchable';
import type { DateCategory } from '@/src/domain/eventDates';
import { useEventMapStyles } from '@/src/styles/useEventMapStyles';
import { DropMarker } from './DropMarker';

const LEGEND_ENTRIES: { category: DateCategory; colorName: string; label: string }[] = [
  { category: 'today', colorName: 'Red', label: 'Today' },
  { category: 'week', colorName: 'Orange', label: 'In 1–7 days' },
  { category: 'month', colorName: 'Blue', label: 'In 8–30 days' },
  { category: 'later', colorName: 'Grey', label: 'Later' },
];

const SPOKEN_LEGEND = LEGEND_ENTRIES.map((entry) => `${entry.colorName}: ${entry.label}`).join(
  '. ',
);

export function MapLegend(): ReactElement {
  const styles = useEventMapStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Touchable
      label={isExpanded ? `Legend. ${SPOKEN_LEGEND}` : 'Legend'}
      isExpanded={isExpanded}
      haptic="light"
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <View style={styles.chip}>
        {isExpanded &&
          LEGEND_ENTRIES.map(({ category, label }) => (
            <Row key={category} gap="sm">
              <DropMarker category={category} width={20} />
              <AppText variant="metadata">{label}</AppText>
            </Row>
          ))}
        <Row gap="xs">
          {!isExpanded &&
            LEGEND_ENTRIES.map(({ category }) => (
              <DropMarker key={category} category={category} width={14} />
            ))}
          <AppText variant="metadata" color="secondary">
            Legend
          </AppText>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={14} />
        </Row>
      </View>
    </Touchable>
  );
}
