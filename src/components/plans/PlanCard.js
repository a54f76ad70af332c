import { CLIENT_LIMITS, PLAN_NAMES } from '@chalkpost/domain/plans';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Row from '../common/Row';
import Tag from '../common/Tag';

export default function PlanCard({ plan, seatCount, isCurrent, isBuying, isDisabled, onChoose }) {
  const name = PLAN_NAMES[plan.id];
  const clientLimit = CLIENT_LIMITS[plan.id];
  return (
    <Card borderTone={isCurrent ? 'primary' : 'border'} style={styles.card}>
      <Row justify="space-between" wrap>
        <AppText variant="heading" role="heading" aria-level={2}>
          {name}
        </AppText>
        <Tag label={`Up to ${clientLimit} clients`} icon="people" />
      </Row>
      <Row align="baseline" wrap>
        <AppText variant="headline" tone="primary">
          {plan.priceText}
        </AppText>
        <AppText tone="secondary">a month</AppText>
      </Row>
      {seatCount > clientLimit && (
        <AppText variant="small" tone="warning">
          You use {seatCount} seats. Nobody is removed, but sending and inviting wait until you are
          at {clientLimit}.
        </AppText>
      )}
      {seatCount === clientLimit && !isCurrent && (
        <AppText variant="small" tone="warning">
          You use {seatCount} seats, so this plan has no room for another client.
        </AppText>
      )}
      <Button
        label={isCurrent ? 'Your plan' : `Choose ${name}`}
        variant={isCurrent ? 'tonal' : 'filled'}
        disabled={isCurrent || isDisabled}
        isLoading={isBuying}
        onPress={() => onChoose(plan.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
