import {createContext} from 'react';
import type {AccountContext} from '../../../services/account/AccountContext';
import {useRequiredContext} from '../useRequiredContext';

const OpenAccountContext = createContext<AccountContext | null>(null);

export const AccountProvider = OpenAccountContext.Provider;

export function useAccount(): AccountContext {
  return useRequiredContext(OpenAccountContext, 'AccountProvider');
}
