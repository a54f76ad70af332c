import { formatDate, toDateString } from '@chalkpost/domain/dates';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import AppText from '../common/AppText';
import Card from '../common/Card';

export default function PlanStatusCard({ usage }) {
  const { plan, statusText, seatText, seatCount, clientLimit, planExpiresAt, willRenew } = usage;
  const hasRenewalDate = planExpiresAt !== null && !['trial', 'expired'].includes(plan);
  return (
    <Card>
      <AppText variant="heading" tone={plan === 'expired' ? 'warning' : 'text'}>
        {statusText}
      </AppText>
      <View>
        <ProgressBar
          progress={Math.min(1, seatCount / clientLimit)}
          aria-label={seatText}
          style={styles.bar}
        />
      </View>
      <AppText variant="small" tone="secondary">
        {seatText}
        {hasRenewalDate &&
          ` · ${willRenew ? 'Renews' : 'Ends'} ${formatDate(toDateString(planExpiresAt))}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
