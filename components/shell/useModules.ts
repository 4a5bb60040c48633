import { useMemo } from 'react';

import { useActiveCompany } from '@/hooks/useActiveCompany';

import { getModules } from './modules';

export function useModules() {
  const { membership } = useActiveCompany();
  return useMemo(() => getModules(membership), [membership]);
}
