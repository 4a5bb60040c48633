import { AppProviders } from '@/components/shell/AppProviders';
import { RootNavigator } from '@/components/shell/RootNavigator';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootNavigator />
    </AppProviders>
  );
}
