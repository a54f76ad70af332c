import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

export function useSignOut() {
  const { auth } = useServices();
  return useMutation({ mutationFn: () => auth.signOut() });
}
