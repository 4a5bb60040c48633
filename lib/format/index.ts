import { createContext, useContext } from 'react';

import { createFormatter, type Formatter } from './formatter';

export * from './digits';
export * from './formatter';

export const FormatterContext = createContext(createFormatter({ language: 'en' }));

/** Returns the formatter for the user's language and digits and the active company. */
export function useFormatter(): Formatter {
  return useContext(FormatterContext);
}
