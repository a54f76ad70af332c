import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import { useSignOut } from '../../hooks/auth/useSignOut';

export default function SettingsScreen() {
  const signOut = useSignOut();
  return (
    <Screen title="Settings">
      <Button label="Sign out" onPress={signOut.mutate} />
    </Screen>
  );
}
