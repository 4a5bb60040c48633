import type { ReactNode } from 'react';

import { NoAccessScreen } from '@/components/ui';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import type { OwnMembership } from '@/store/api';

interface RequireRoleProps {
  roles: OwnMembership['role'][];
  /** The title of the "No access" screen. */
  title: string;
  children: ReactNode;
}

/** Guards a route that depends on the role and not on the permission matrix. */
export function RequireRole({ roles, title, children }: RequireRoleProps) {
  if (roles.includes(useActiveCompany().membership.role)) return children;
  return <NoAccessScreen title={title} />;
}
