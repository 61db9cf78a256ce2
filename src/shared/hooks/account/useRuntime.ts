import {createContext} from 'react';
import type {AppRuntime} from '../../../services/account/AppRuntime';
import {useRequiredContext} from '../useRequiredContext';

const RuntimeContext = createContext<AppRuntime | null>(null);

export const RuntimeProvider = RuntimeContext.Provider;

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeProvider');
}
