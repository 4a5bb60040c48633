import { skipToken } from '@reduxjs/toolkit/query';
import { Stack } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useGetMeQuery, useUpdateMeMutation } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectActiveMembership, selectUser } from '@/store/sessionSlice';

import { usePendingLink } from './usePendingLink';

/** Keeps the stored user current, and the user's mail language equal to the app's language. */
function UserSync() {
  const hasToken = useAppSelector((state) => state.session.token !== null);
  const language = useAppSelector((state) => state.preferences.language);
  const { currentData: user } = useGetMeQuery(hasToken ? undefined : skipToken);
  const [updateMe] = useUpdateMeMutation();

  const syncLocale = useEffectEvent(() => {
    if (user && user.locale !== language) void updateMe({ userUpdate: { locale: language } });
  });
  useEffect(() => syncLocale(), [user?.id, language]);

  return null;
}

/** Exactly one route group is open at a time, and the session decides which. */
export function RootNavigator() {
  const isSignedIn = useAppSelector((state) => selectUser(state) !== null);
  const hasCompany = useAppSelector(
    (state) => selectActiveMembership(state)?.requiresEmailVerification === false,
  );
  usePendingLink(isSignedIn && hasCompany);

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn && hasCompany}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasCompany}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
      <UserSync />
    </>
  );
}
