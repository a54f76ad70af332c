import Button from '../../src/components/common/Button';
import Row from '../../src/components/common/Row';
import { useServices } from '../../src/context/ServicesContext';
import PanelSection from './PanelSection';

export default function BillingSection() {
  const { billing } = useServices();
  return (
    <PanelSection title="Store, for the signed-in trainer">
      <Row wrap>
        {Object.entries(billing.simulations).map(([label, simulate]) => (
          <Button key={label} label={label} variant="tonal" isCompact onPress={simulate} />
        ))}
      </Row>
    </PanelSection>
  );
}
