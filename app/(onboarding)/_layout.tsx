import { Stack } from 'expo-router';

import { useAppSelector } from '@/store/hooks';
import { selectMemberships } from '@/store/sessionSlice';

/** The routes of a signed-in user who has no company open. */
export default function OnboardingLayout() {
  const hasMemberships = useAppSelector((state) => selectMemberships(state).length > 0);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasMemberships}>
        <Stack.Screen name="choose-company" />
      </Stack.Protected>
      <Stack.Screen name="register-company" />
    </Stack>
  );
}
