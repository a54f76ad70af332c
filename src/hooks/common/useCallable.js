import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

/** Returns a react-query mutation that invokes the callable `functionName`. */
export function useCallable(functionName, options) {
  const { api } = useServices();
  return useMutation({ mutationFn: (input) => api.call(functionName, input), ...options });
}
