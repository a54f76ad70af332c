import { formatDate, toDateString } from '@chalkpost/domain/dates';
import { formatProgramSize } from '@chalkpost/domain/editing/library';
import { getFirstName } from '@chalkpost/domain/format';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Tag from '../common/Tag';
import Touchable from '../common/Touchable';

const MAX_NAME_COUNT = 3;

function formatClientNames(clients) {
  const names = clients.slice(0, MAX_NAME_COUNT).map(({ name }) => getFirstName(name));
  const hiddenCount = clients.length - names.length;
  return hiddenCount > 0 ? `${names.join(', ')} and ${hiddenCount} more` : names.join(', ');
}

/** `summary` comes from summarizeProgram, and `clients` are those who are on it. */
export default function ProgramCard({ summary, clients, hasDraft, onPress, onOpenMenu }) {
  const editedDate = formatDate(toDateString(new Date(summary.updatedAt)), 'd MMM yyyy');
  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <AppText variant="heading">{summary.title}</AppText>
        <AppText variant="small">{formatProgramSize(summary)}</AppText>
        <AppText variant="small" tone="secondary" numberOfLines={1}>
          {summary.exerciseNames.slice(0, 6).join(', ') || 'No exercises yet'}
        </AppText>
        <Row wrap style={styles.tags}>
          {clients.length > 0 && <Tag label={formatClientNames(clients)} icon="people" />}
          {hasDraft ? (
            <Tag label="Unsaved changes" icon="create" tone="warning" />
          ) : (
            <Tag label={`Edited ${editedDate}`} tone="secondary" />
          )}
        </Row>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${summary.title}`}
        variant="plain"
        tone="secondary"
        onPress={onOpenMenu}
        style={styles.menuButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', gap: 0, padding: 0 },
  summary: {
    flex: 1,
    gap: SPACING.xs,
    padding: SPACING.md,
    paddingRight: 0,
    borderRadius: RADIUS.card,
  },
  tags: { marginTop: SPACING.xs },
  menuButton: { margin: SPACING.sm },
});
