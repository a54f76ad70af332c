import { useServices } from '../../src/context/ServicesContext';
import SettingSection from './SettingSection';

const OPTIONS = [
  { value: 'firestore', label: 'Firestore' },
  { value: 'fileSystem', label: 'This device only' },
  { value: 'failing', label: 'Fail uploads' },
];

export default function MediaStoreSection() {
  const { backendSetting } = useServices().mediaStore;
  return <SettingSection title="Photo storage" options={OPTIONS} setting={backendSetting} />;
}
