import { createContext, useContext } from 'react';
import type { AppContext } from 'src/operations/appContext';

const ReactAppContext = createContext<AppContext | null>(null);

export const AppContextProvider = ReactAppContext.Provider;

export function useAppContext(): AppContext {
  const context = useContext(ReactAppContext);
  if (context === null) {
    throw new Error('useAppContext must be called inside AppContextProvider');
  }
  return context;
}
