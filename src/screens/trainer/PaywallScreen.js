import { PLAN_NAMES } from '@chalkpost/domain/plans';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorNotice from '../../components/common/ErrorNotice';
import QueryBoundary from '../../components/common/QueryBoundary';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import PlanCard from '../../components/plans/PlanCard';
import PlanFeatures from '../../components/plans/PlanFeatures';
import PlanStatusCard from '../../components/plans/PlanStatusCard';
import { useToast } from '../../context/ToastContext';
import { useBilling } from '../../hooks/plans/useBilling';
import { usePlanUsage } from '../../hooks/plans/usePlanUsage';

export default function PaywallScreen({ navigation }) {
  const usage = usePlanUsage();
  const { isAvailable, plansQuery, purchase, restore } = useBilling();
  const showToast = useToast();
  const latestAttempt = purchase.submittedAt > restore.submittedAt ? purchase : restore;

  function handleVerified(result) {
    if (!result) return;
    if (result.plan === 'expired') {
      showToast('That subscription has ended');
      return;
    }
    showToast(`You're on ${PLAN_NAMES[result.plan]}`);
    navigation.goBack();
  }

  function renderPlans(plans) {
    return (
      <Row gap="md" align="stretch" wrap>
        {plans.map((plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            seatCount={usage.seatCount}
            isCurrent={plan.id === usage.plan && usage.willRenew}
            isBuying={purchase.isPending && purchase.variables === plan.id}
            isDisabled={latestAttempt.isPending}
            onChoose={(planId) => purchase.mutate(planId, { onSuccess: handleVerified })}
          />
        ))}
      </Row>
    );
  }

  const footer = isAvailable && (
    <>
      <ErrorNotice error={latestAttempt.error} />
      <Button
        label="Restore"
        variant="text"
        isLoading={restore.isPending}
        onPress={() => restore.mutate(undefined, { onSuccess: handleVerified })}
      />
    </>
  );

  return (
    <Screen title="Choose a plan" footer={footer}>
      <PlanStatusCard usage={usage} />
      {isAvailable ? (
        <QueryBoundary queries={[plansQuery]}>{renderPlans}</QueryBoundary>
      ) : (
        <EmptyState
          icon="card-outline"
          title="Plans can't be bought in this app"
          message="Ask whoever runs your Chalkpost service to set your plan."
        />
      )}
      <PlanFeatures />
      <AppText variant="small" tone="secondary" align="center">
        Without a plan you can still read everything, chat and prepare programs, and your clients
        keep logging.
      </AppText>
    </Screen>
  );
}
