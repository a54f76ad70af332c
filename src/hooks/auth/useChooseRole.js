import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { getDeviceTimeZone } from '../../services/DeviceService';

/** Returns a mutation that takes `{ role, displayName, inviteCode }`. */
export function useChooseRole() {
  const { api } = useServices();
  return useMutation({
    mutationFn({ role, displayName, inviteCode }) {
      const profile = { displayName, timeZone: getDeviceTimeZone() };
      return role === 'trainer'
        ? api.call('createTrainer', profile)
        : api.call('acceptInvite', { ...profile, code: inviteCode });
    },
  });
}
