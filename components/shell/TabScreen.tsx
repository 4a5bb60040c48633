import { useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompanySwitcher } from '@/components/companies/CompanySwitcher';
import { SearchButton } from '@/components/search/SearchButton';
import { BackButton, NoAccessState, Screen, Text } from '@/components/ui';
import { spacing } from '@/lib/theme';

import { useModules } from './useModules';

interface TabScreenProps {
  title: string;
  children: ReactNode;
  /** Raised icon buttons before the search button. */
  headerActions?: ReactNode;
  /** False shows "No access" in place of `children` and `headerActions`. */
  hasAccess?: boolean;
}

/** The frame of a route in `(tabs)`. A module that was opened from More gets a back button. */
export function TabScreen({ title, children, headerActions, hasAccess = true }: TabScreenProps) {
  const route = useRoute();
  const isInTabBar = useModules().tabs.some((tab) => tab.name === route.name);

  return (
    <Screen hasBottomBar>
      <View style={styles.header}>
        {!isInTabBar && (
          <View style={styles.backButton}>
            <BackButton />
          </View>
        )}
        <View style={styles.titles}>
          <CompanySwitcher />
          <View style={styles.title}>
            <Text variant="title" role="heading" numberOfLines={1}>
              {title}
            </Text>
          </View>
        </View>
        {hasAccess && headerActions}
        <SearchButton />
      </View>
      {hasAccess ? children : <NoAccessState />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
  },
  backButton: { marginStart: -spacing.md, marginEnd: -spacing.sm },
  titles: { flex: 1, alignItems: 'flex-start' },
  // The title overlaps the lower part of the switcher's touch target. Android ignores
  // `pointerEvents` on a Text, so a View holds it.
  title: { maxWidth: '100%', marginTop: -spacing.md, pointerEvents: 'none' },
});
