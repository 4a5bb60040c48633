import { Stack } from 'expo-router';

import { OverlayHost } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';
import { selectActiveMembership } from '@/store/sessionSlice';

export { RenderErrorScreen as ErrorBoundary } from '@/components/shell/RenderErrorScreen';

export const unstable_settings = { anchor: '(tabs)' };

/** The key remounts every screen and sheet on a company switch, so none keeps another's state. */
export default function CompanyLayout() {
  const companyId = useAppSelector((state) => selectActiveMembership(state)?.companyId);
  if (!companyId) return null;

  return (
    <OverlayHost key={companyId}>
      <Stack screenOptions={{ headerShown: false }} />
    </OverlayHost>
  );
}
