import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { spacing, useAppTheme } from '@/lib/theme';

import { useModules } from './useModules';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { tabs } = useModules();
  const routeName = state.routes[state.index]?.name;
  const activeName = tabs.some((tab) => tab.name === routeName) ? routeName : 'more';

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {tabs.map(({ name, icon, labelKey }) => {
        const isActive = name === activeName;
        const color = isActive ? 'primary' : 'muted';
        const filledIcon = icon.replace('-outline', '') as IconName;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? filledIcon : icon} color={color} size={24} />
            <Text
              variant={isActive ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.sm, paddingBottom: 6 },
  label: { fontSize: 12 },
});
