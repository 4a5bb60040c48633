import { useState } from 'react';

/**
 * Returns `value` as it was on the first render. A form sends the record's `version` from when it
 * opened, so that a background refetch cannot hide someone else's edit.
 */
export function useInitialValue<Value>(value: Value): Value {
  return useState(() => value)[0];
}
