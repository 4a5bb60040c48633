import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryScreen } from '@/components/ui';
import { useListTargetsQuery } from '@/store/api';

import type { Target } from './requestSchemas';
import { useMaintenanceAccess } from './useMaintenanceAccess';

interface InitialTargetLoaderProps {
  title: string;
  children: (target: Target | null) => ReactNode;
}

/** Opens a form with the route's `targetId`, or with a customer's only unit. */
export function InitialTargetLoader({ title, children }: InitialTargetLoaderProps) {
  const { targetId } = useLocalSearchParams<{ targetId?: string }>();
  const { isCustomer } = useMaintenanceAccess();
  const hasInitialTarget = Boolean(targetId) || isCustomer;
  const query = useListTargetsQuery(hasInitialTarget ? { targetId } : skipToken);
  if (!hasInitialTarget) return children(null);

  return (
    <QueryScreen title={title} query={query}>
      {({ items }) => {
        const targets = targetId ? items : items.filter((item) => item.targetType === 'unit');
        return children((targets.length === 1 && targets[0]) || null);
      }}
    </QueryScreen>
  );
}
