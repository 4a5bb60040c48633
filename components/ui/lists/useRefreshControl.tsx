import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useAppTheme } from '@/lib/theme';

/** Returns a pull-to-refresh control that spins only for a refresh that the user started. */
export function useRefreshControl(refetch?: () => unknown) {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;

  const refreshData = async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
