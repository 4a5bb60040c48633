import { reloadAppAsync } from 'expo';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { I18nManager } from 'react-native';
import type { Persistor } from 'redux-persist';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';

/**
 * Makes the layout direction follow the language. The direction is read only at startup, so a
 * change reloads the app and returns to the same route. A stored `reloadPath` marks the start that
 * follows such a reload, which never reloads again: Expo Go resets the direction and would loop.
 */
export function LayoutDirectionSync({ persistor }: { persistor: Persistor }) {
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const { language, reloadPath } = useAppSelector((state) => state.preferences);

  const syncDirection = useEffectEvent(async (isRtl: boolean) => {
    if (reloadPath !== null) {
      dispatch(preferencesChanged({ reloadPath: null }));
      if (reloadPath !== pathname) router.navigate(reloadPath);
    } else if (isRtl !== I18nManager.isRTL) {
      dispatch(preferencesChanged({ reloadPath: pathname }));
      await persistor.flush();
      I18nManager.allowRTL(isRtl);
      I18nManager.forceRTL(isRtl);
      await reloadAppAsync('The layout direction changed.');
    }
  });

  useEffect(() => {
    void syncDirection(language === 'ar');
  }, [language]);

  return null;
}
