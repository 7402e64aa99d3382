import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { Touchable } from '@/src/components/ui/Touchable';
import { createStylesHook } from '@/src/theme/createStylesHook';
import { SPACING } from '@/src/theme/metrics';
import type { TabParamList } from '@/src/types/navigation.types';

// VoiceOver announces no role for `tab`.
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TAB_ICONS = {
  Map: 'map',
  List: 'list',
  News: 'newspaper',
  Info: 'information-circle',
  Settings: 'settings',
} as const satisfies Record<keyof TabParamList, string>;

/** Unlike the default tab bar, it has no fixed height, so it grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, routeIndex) => {
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'accent' : 'secondary';
        const icon = TAB_ICONS[name as keyof TabParamList];

        function handlePress(): void {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          navigation.navigate(name);
        }

        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            label={name}
            isSelected={isSelected}
            style={styles.tab}
            onPress={handlePress}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            <AppText
              variant="metadata"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.surface,
    borderTopColor: palette.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: 60, paddingVertical: SPACING.sm },
  // On iOS, `adjustsFontSizeToFit` can shrink text that has a line height to its minimum size.
  label: { fontSize: 11, lineHeight: undefined },
}));
