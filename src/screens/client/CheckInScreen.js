import { useState } from 'react';
import QueryBoundary from '../../components/common/QueryBoundary';
import Screen from '../../components/common/Screen';
import { useAccount } from '../../hooks/auth/useAccount';
import { useProfileQuery } from '../../hooks/auth/useProfile';
import { useCheckInWeek } from '../../hooks/checkIns/useCheckInWeek';
import CheckInConfirmation from './checkIn/CheckInConfirmation';
import CheckInForm from './checkIn/CheckInForm';
import NoTrainerState from './habits/NoTrainerState';

export default function CheckInScreen({ navigation }) {
  const { linkId } = useAccount();
  const { queries, week } = useCheckInWeek();
  // The form fixes its weight unit when it opens, so it waits for the profile.
  const profileQuery = useProfileQuery();
  const [submittedCheckIn, setSubmittedCheckIn] = useState(null);

  if (!week || profileQuery.data === undefined) {
    return (
      <Screen title="Check-in">
        {linkId ? (
          <QueryBoundary queries={[...queries, profileQuery]}>{() => null}</QueryBoundary>
        ) : (
          <NoTrainerState message="A check-in tells your trainer how your week went." />
        )}
      </Screen>
    );
  }
  if (submittedCheckIn) {
    return (
      <CheckInConfirmation
        checkIn={submittedCheckIn}
        onEdit={() => setSubmittedCheckIn(null)}
        onDone={navigation.goBack}
      />
    );
  }
  return <CheckInForm key={week.weekStart} week={week} onSubmitted={setSubmittedCheckIn} />;
}
