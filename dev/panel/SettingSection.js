import { useEffect, useState } from 'react';
import ChipGroup from '../../src/components/common/ChipGroup';
import PanelSection from './PanelSection';

/** Chooses the value of a `setting` from createDevSetting. */
export default function SettingSection({ title, options, setting }) {
  const [value, setValue] = useState(null);

  useEffect(() => {
    setting.read().then(setValue);
  }, [setting]);

  async function handleChange(nextValue) {
    await setting.write(nextValue);
    setValue(nextValue);
  }

  return (
    <PanelSection title={title}>
      <ChipGroup label={title} options={options} value={value} onChange={handleChange} />
    </PanelSection>
  );
}
