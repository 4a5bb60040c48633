import { router } from 'expo-router';

import { useAppStore } from '@/store/hooks';
import { companySelected } from '@/store/sessionSlice';

/** Returns a function that opens a company and closes the pushed screens of the previous one. */
export function useSwitchCompany(): (companyId: string) => void {
  const store = useAppStore();

  return (companyId) => {
    const previousCompanyId = store.getState().session.companyId;
    if (companyId === previousCompanyId) return;
    store.dispatch(companySelected(companyId));
    if (!previousCompanyId) return;
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  };
}
