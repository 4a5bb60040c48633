import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

import { type Action, isActionDisabled } from '../Action';

/** By the form's `control`, which a field and its submit button share without a common parent. */
const submitCallbacks = new WeakMap<object, () => void>();

/** Lets the done key run `action` while it is enabled. A destructive action needs its button. */
export function useKeyboardSubmit(control: object, action: Action | undefined): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!action || action.isDestructive || isActionDisabled(action, isOnline)) return;
    submitCallbacks.set(control, action.onPress);
    return () => void submitCallbacks.delete(control);
  }, [control, action, isOnline]);
}

export function submitFromKeyboard(control: object): void {
  submitCallbacks.get(control)?.();
}
