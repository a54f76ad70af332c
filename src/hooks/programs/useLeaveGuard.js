import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** While `isEnabled`, holds back any action that closes the screen, until it is confirmed. */
export function useLeaveGuard(isEnabled) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return {
    isBlocking: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
