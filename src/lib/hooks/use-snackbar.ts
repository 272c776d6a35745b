import { createContext } from 'react';
import { useRequiredContext } from './use-required-context';

export interface SnackbarAction {
  label: string;
  onPress(): void;
}

export type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}
