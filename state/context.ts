import { createContext, use } from 'react';
import type { AppState } from '.';

export const AppStateContext = createContext<AppState | null>(null);

export function useAppState(): AppState {
  const state = use(AppStateContext);
  if (!state) throw new Error('useAppState needs an AppStateContext above it');
  return state;
}
