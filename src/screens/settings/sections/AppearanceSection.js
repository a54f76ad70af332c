import ChipGroup from '../../../components/common/ChipGroup';
import SettingsGroup from '../../../components/settings/SettingsGroup';
import { useAppearance } from '../../../hooks/common/useAppearance';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: 'contrast-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export default function AppearanceSection() {
  const [appearance, setAppearance] = useAppearance();
  return (
    <SettingsGroup title="Appearance">
      <ChipGroup
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        isStretched
        onChange={setAppearance}
      />
    </SettingsGroup>
  );
}
