import { getFirstName } from '@chalkpost/domain/format';
import { useState } from 'react';
import CheckInComparison from '../../../../components/checkIns/CheckInComparison';
import AppText from '../../../../components/common/AppText';
import Card from '../../../../components/common/Card';
import Column from '../../../../components/common/Column';
import QueryBoundary from '../../../../components/common/QueryBoundary';
import PagedSectionTitle from '../../../../components/habits/PagedSectionTitle';
import { useDefaultUnit } from '../../../../hooks/auth/useProfile';
import { useCheckInPairQuery } from '../../../../hooks/checkIns/useCheckInReview';
import CheckInActions from './CheckInActions';
import CheckInPhotos from './CheckInPhotos';

export default function CheckInReview({ link, today }) {
  const unit = useDefaultUnit();
  // The weeks that the trainer has paged back through; the last one is shown.
  const [weekStarts, setWeekStarts] = useState([]);
  const pairQuery = useCheckInPairQuery(link, weekStarts.at(-1));
  const [checkIn, previous] = pairQuery.data ?? [];
  const canPageBack = previous && !pairQuery.isPlaceholderData;

  function renderCheckIns() {
    if (!checkIn) {
      return (
        <AppText tone="secondary">{`${getFirstName(link.clientName)} hasn't checked in yet.`}</AppText>
      );
    }
    return (
      <>
        <CheckInComparison
          checkIn={checkIn}
          previous={previous}
          unit={unit}
          today={today}
          renderPhotos={(shownCheckIn) => <CheckInPhotos link={link} checkIn={shownCheckIn} />}
        />
        <CheckInActions link={link} checkIn={checkIn} />
      </>
    );
  }

  return (
    <Column>
      <PagedSectionTitle
        title="Check-ins"
        itemName="check-in"
        onEarlier={canPageBack ? () => setWeekStarts([...weekStarts, previous.weekStart]) : null}
        onLater={weekStarts.length > 0 ? () => setWeekStarts(weekStarts.slice(0, -1)) : null}
      />
      <Card gap="md">
        <QueryBoundary queries={[pairQuery]}>{renderCheckIns}</QueryBoundary>
      </Card>
    </Column>
  );
}
