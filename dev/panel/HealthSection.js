import { useServices } from '../../src/context/ServicesContext';
import SettingSection from './SettingSection';

const OPTIONS = [
  { value: 'grant', label: 'Grant access' },
  { value: 'deny', label: 'Deny access' },
];

export default function HealthSection() {
  const { accessSetting } = useServices().health;
  if (!accessSetting) return null;
  return <SettingSection title="Health store" options={OPTIONS} setting={accessSetting} />;
}
