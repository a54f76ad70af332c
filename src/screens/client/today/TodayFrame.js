import { formatDate } from '@chalkpost/domain/dates';
import GreetingHeader from '../../../components/common/GreetingHeader';
import Screen from '../../../components/common/Screen';
import { useProfileQuery } from '../../../hooks/auth/useProfile';
import { useNow, useToday } from '../../../hooks/common/useNow';

export default function TodayFrame(screenProps) {
  const name = useProfileQuery().data?.displayName;
  const now = useNow();
  const today = useToday();
  return (
    <Screen
      header={<GreetingHeader name={name} subtitle={formatDate(today, 'EEEE d MMMM')} now={now} />}
      {...screenProps}
    />
  );
}
