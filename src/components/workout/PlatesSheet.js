import { convertFromKg } from '@chalkpost/domain/units';
import { BAR_WEIGHTS, calculatePlates } from '@chalkpost/domain/workout/plates';
import { useState } from 'react';
import AppText from '../common/AppText';
import BottomSheet from '../common/BottomSheet';
import ChipGroup from '../common/ChipGroup';
import Notice from '../common/Notice';
import BarbellDiagram from './BarbellDiagram';

const UNIT_OPTIONS = [
  { value: 'kg', label: 'kg plates' },
  { value: 'lb', label: 'lb plates' },
];

/** The plates for a set of `plan`. `bar` is the client's `{ unit, weight }`, or null by default. */
export default function PlatesSheet({ plan, bar, onChangeBar, onClose }) {
  const { unit, weight: barWeight } = bar ?? { unit: plan.unit, weight: BAR_WEIGHTS[plan.unit][0] };
  const loadedRows = plan.rows.filter(({ values }) => values.loadKg);
  const nextRow = loadedRows.find(({ isLogged }) => !isLogged) ?? loadedRows.at(-1);
  const [loadKg, setLoadKg] = useState(nextRow?.values.loadKg ?? null);
  const loadOptions = [...new Set(loadedRows.map(({ values }) => values.loadKg))].map((value) => ({
    value,
    label: `${convertFromKg(value, unit)} ${unit}`,
  }));

  function renderPlates() {
    const load = convertFromKg(loadKg, unit);
    const { plates, remainder } = calculatePlates(load, barWeight, unit);
    return (
      <>
        {loadOptions.length > 1 && (
          <ChipGroup label="Load" options={loadOptions} value={loadKg} onChange={setLoadKg} />
        )}
        <AppText variant="display" tone="primary" align="center">
          {load} {unit}
        </AppText>
        <BarbellDiagram plates={plates} unit={unit} />
        <AppText variant="strong" align="center">
          {plates.length > 0 ? `Each side: ${plates.join(' + ')} ${unit}` : 'Just the bar'}
        </AppText>
        {remainder > 0 && (
          <Notice tone="warning" title={`These plates leave you ${remainder} ${unit} short`} />
        )}
        {remainder < 0 && (
          <Notice tone="warning" title={`This bar alone is ${-remainder} ${unit} too heavy`} />
        )}
      </>
    );
  }

  return (
    <BottomSheet title={`Plates for ${plan.name}`} onClose={onClose}>
      {loadKg === null ? (
        <Notice title="No load yet" detail="Tap a set and enter its load to see the plates." />
      ) : (
        renderPlates()
      )}
      <ChipGroup
        label="Bar"
        options={BAR_WEIGHTS[unit].map((value) => ({ value, label: `${value} ${unit} bar` }))}
        value={barWeight}
        isStretched
        onChange={(weight) => onChangeBar({ unit, weight })}
      />
      <ChipGroup
        label="Plates"
        options={UNIT_OPTIONS}
        value={unit}
        isStretched
        onChange={(nextUnit) => onChangeBar({ unit: nextUnit, weight: BAR_WEIGHTS[nextUnit][0] })}
      />
    </BottomSheet>
  );
}
