import { formatWeek, pairAnswers } from '@chalkpost/domain/tracking/checkIns';
import { formatBodyweight } from '@chalkpost/domain/tracking/healthCharts';
import { useWindowDimensions } from 'react-native';
import { Divider } from 'react-native-paper';
import ChangeTag from '../charts/ChangeTag';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Row from '../common/Row';
import ComparisonRow from './ComparisonRow';

/** Below this window width, at the normal text size, two columns break words in the middle. */
const MIN_TWO_COLUMN_WIDTH = 360;

function formatAnswer(answer) {
  if (answer === null) return 'Not asked';
  return answer || 'No answer';
}

/** `checkIn` beside `previous`, which may be undefined. `renderPhotos(checkIn)` draws its photos. */
export default function CheckInComparison({ checkIn, previous, unit, today, renderPhotos }) {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width < MIN_TWO_COLUMN_WIDTH * fontScale;
  const previousWeekText = previous && formatWeek(previous.weekStart, today);
  const previousCaption = isStacked ? previousWeekText : null;
  const formatWeight = (weightKg) => (weightKg === null ? '–' : formatBodyweight(weightKg, unit));
  const hasPhotos = checkIn.photoIds.length > 0 || previous?.photoIds.length > 0;

  const currentWeight = (
    <>
      <AppText variant="title">{formatWeight(checkIn.weightKg)}</AppText>
      {checkIn.weightKg && previous?.weightKg ? (
        <Row>
          <ChangeTag
            firstValue={previous.weightKg}
            lastValue={checkIn.weightKg}
            formatValue={formatWeight}
          />
        </Row>
      ) : null}
    </>
  );

  return (
    <Column gap="md">
      <ComparisonRow
        current={<AppText variant="strong">{formatWeek(checkIn.weekStart, today)}</AppText>}
        previous={
          previous &&
          !isStacked && (
            <AppText variant="strong" tone="secondary">
              {previousWeekText}
            </AppText>
          )
        }
      />
      <Divider />
      <ComparisonRow
        label="Bodyweight"
        previousCaption={previousCaption}
        current={currentWeight}
        previous={
          previous && (
            <AppText variant="title" tone="secondary">
              {formatWeight(previous.weightKg)}
            </AppText>
          )
        }
      />
      {pairAnswers(checkIn, previous).map(({ question, answer, previousAnswer }, index) => (
        <ComparisonRow
          key={index}
          label={question}
          previousCaption={previousCaption}
          current={
            <AppText selectable tone={answer ? 'text' : 'secondary'}>
              {formatAnswer(answer)}
            </AppText>
          }
          previous={
            previous && (
              <AppText selectable tone="secondary">
                {formatAnswer(previousAnswer)}
              </AppText>
            )
          }
        />
      ))}
      {hasPhotos && (
        <ComparisonRow
          label="Photos"
          previousCaption={previousCaption}
          current={renderPhotos(checkIn)}
          previous={previous && renderPhotos(previous)}
        />
      )}
    </Column>
  );
}
