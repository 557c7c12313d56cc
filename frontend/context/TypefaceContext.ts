import { createContext, useContext } from 'react';

import { NUNITO, type Typeface } from '../constants/typefaces';

export const TypefaceContext = createContext(NUNITO);

export function useTypeface(): Typeface {
  return useContext(TypefaceContext);
}
