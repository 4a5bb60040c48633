import { useMemo } from 'react';

import { getModules } from '@/lib/modules';

import { useActiveCompany } from './useActiveCompany';

export function useModules() {
  const { membership } = useActiveCompany();
  return useMemo(() => getModules(membership), [membership]);
}
