import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useSelector, useStore } from 'react-redux';
import { loadUserScope } from '../store/loadUserScope';
import { useServices } from './ServicesContext';

const UserScopeContext = createContext(null);

export function useUserScope() {
  return useContext(UserScopeContext);
}

/** Remounts `children` when the user changes, so that one user never sees another's data. */
export default function UserScopeProvider({ fallback, children }) {
  const services = useServices();
  const store = useStore();
  const { showBoundary } = useErrorBoundary();
  const { isRestored, userId } = useSelector((state) => state.auth);
  const [scope, setScope] = useState(null);

  useEffect(() => {
    if (!isRestored) return undefined;
    let isCancelled = false;
    let deactivateScope = null;
    loadUserScope({ services, store, userId }).then((loadedScope) => {
      if (isCancelled) return;
      deactivateScope = loadedScope.activateScope();
      setScope(loadedScope);
    }, showBoundary);
    return () => {
      isCancelled = true;
      deactivateScope?.();
      setScope(null);
    };
  }, [services, store, isRestored, userId, showBoundary]);

  if (!scope || scope.userId !== userId) return fallback;
  return (
    <UserScopeContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>{children}</QueryClientProvider>
    </UserScopeContext>
  );
}
