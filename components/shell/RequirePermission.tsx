import type { ReactNode } from 'react';

import { NoAccessScreen } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';
import type { PermissionScreen, ScreenPermission } from '@/lib/permissions';

interface RequirePermissionProps {
  screen: PermissionScreen;
  action: keyof ScreenPermission;
  /** The title of the "No access" screen. */
  title: string;
  children: ReactNode;
}

/** Guards a form's route, which a link can open although its button is hidden. */
export function RequirePermission({ screen, action, title, children }: RequirePermissionProps) {
  if (usePermission(screen)[action]) return children;
  return <NoAccessScreen title={title} />;
}
