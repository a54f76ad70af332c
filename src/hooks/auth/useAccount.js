import { useContext } from 'react';
import { AccountContext } from '../../context/AccountContext';
import { useUserScope } from '../../context/UserScopeContext';
import { buildAccountQuery } from '../../services/queries/accounts';
import { useLiveQuery } from '../common/useLiveQuery';

export function useUserId() {
  return useUserScope().userId;
}

export function useAccountQuery() {
  const userId = useUserId();
  return useLiveQuery(userId && buildAccountQuery(userId), { isPersisted: true });
}

/** Returns the account. It is always loaded on the screens of a role. */
export function useAccount() {
  return useContext(AccountContext);
}
