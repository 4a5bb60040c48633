import { Stack } from 'expo-router';

import { useAppSelector } from '@/store/hooks';
import { selectActiveMembership, selectMemberships } from '@/store/sessionSlice';

/** The routes of a signed-in user who has no company open. */
export default function OnboardingLayout() {
  const hasMemberships = useAppSelector((state) => selectMemberships(state).length > 0);
  const requiresVerification = useAppSelector(
    (state) => selectActiveMembership(state)?.requiresEmailVerification === true,
  );

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={requiresVerification}>
        <Stack.Screen name="verify-invitation" />
      </Stack.Protected>
      <Stack.Protected guard={!requiresVerification}>
        <Stack.Protected guard={hasMemberships}>
          <Stack.Screen name="choose-company" />
        </Stack.Protected>
        <Stack.Screen name="register-company" />
        <Stack.Screen name="manage-account" />
      </Stack.Protected>
    </Stack>
  );
}
