import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Row from '../common/Row';
import SectionTitle from '../common/SectionTitle';

const FEATURES = [
  'Programs from a text, a photo or a file',
  'Who trained today and who is behind',
  'Chat, with replies drafted for you',
  'Habits, check-ins, photos and health charts',
  'A free app for every client',
];

export default function PlanFeatures() {
  return (
    <Card>
      <SectionTitle title="In both plans" />
      {FEATURES.map((feature) => (
        <Row key={feature} align="flex-start">
          <Icon name="checkmark-circle" tone="success" />
          <AppText>{feature}</AppText>
        </Row>
      ))}
    </Card>
  );
}
