import { WEEKDAY_NAMES } from '@chalkpost/domain/dates';
import { MAX_CHECK_IN_PHOTOS } from '@chalkpost/domain/limits';
import { DEFAULT_TEMPLATE } from '@chalkpost/domain/tracking/checkIns';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Column from '../../../components/common/Column';
import ErrorNotice from '../../../components/common/ErrorNotice';
import ListRow from '../../../components/common/ListRow';
import Row from '../../../components/common/Row';
import SectionTitle from '../../../components/common/SectionTitle';
import { useSaveTemplate } from '../../../hooks/habits/useHabitSetup';
import StopCheckInsButton from './StopCheckInsButton';
import TemplateSheet from './TemplateSheet';

/** `template` is null until the trainer has saved one; the defaults are then on offer. */
export default function TemplateSection({ linkId, template }) {
  const saving = useSaveTemplate(linkId);
  const [isEditing, setIsEditing] = useState(false);
  const shownTemplate = template ?? DEFAULT_TEMPLATE;
  const weekdayName = WEEKDAY_NAMES[shownTemplate.dueWeekday - 1];

  return (
    <Column>
      <SectionTitle title="Weekly check-in">
        <Button
          label="Edit"
          aria-label="Edit check-in"
          variant="tonal"
          isCompact
          onPress={() => setIsEditing(true)}
        />
      </SectionTitle>
      <Card>
        <ListRow
          icon="clipboard-outline"
          title={template ? `Due every ${weekdayName}` : 'Not scheduled yet'}
          subtitle={`With bodyweight and up to ${MAX_CHECK_IN_PHOTOS} photos`}
        />
        {shownTemplate.questions.map((question, index) => (
          <Row key={index} align="flex-start">
            <AppText variant="strong" tone="primary" style={styles.number}>
              {index + 1}.
            </AppText>
            <Column flex={1}>
              <AppText>{question}</AppText>
            </Column>
          </Row>
        ))}
      </Card>
      {template ? (
        <StopCheckInsButton linkId={linkId} />
      ) : (
        <>
          <ErrorNotice error={saving.error} />
          <Button
            label={`Ask every ${weekdayName}`}
            isLoading={saving.isPending}
            onPress={() => saving.mutate(DEFAULT_TEMPLATE)}
          />
        </>
      )}
      {isEditing && (
        <TemplateSheet
          linkId={linkId}
          template={shownTemplate}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  number: { fontVariant: ['tabular-nums'] },
});
