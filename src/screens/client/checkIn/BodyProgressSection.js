import { formatBodyweight } from '@chalkpost/domain/tracking/healthCharts';
import { useState } from 'react';
import ChartCard from '../../../components/charts/ChartCard';
import AppText from '../../../components/common/AppText';
import Column from '../../../components/common/Column';
import QueryBoundary from '../../../components/common/QueryBoundary';
import PhotosLinkCard from '../../../components/photos/PhotosLinkCard';
import { useDefaultUnit } from '../../../hooks/auth/useProfile';
import { useToday } from '../../../hooks/common/useNow';
import { useOwnBodyweight } from '../../../hooks/health/useHealthQueries';

export default function BodyProgressSection() {
  const unit = useDefaultUnit();
  const today = useToday();
  const [dayCount, setDayCount] = useState(null);
  const { queries, points } = useOwnBodyweight(dayCount);
  return (
    <Column gap="md">
      <QueryBoundary queries={queries}>
        {() => (
          <ChartCard
            title="Bodyweight"
            points={points}
            formatValue={(kilograms) => formatBodyweight(kilograms, unit)}
            weightUnit={unit}
            today={today}
            onRangeChange={setDayCount}
          >
            {points.length === 0 && (
              <AppText variant="small" tone="secondary">
                Add your weight to a check-in, or share it from your phone in Settings.
              </AppText>
            )}
          </ChartCard>
        )}
      </QueryBoundary>
      <PhotosLinkCard />
    </Column>
  );
}
