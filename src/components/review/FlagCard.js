import { canAcceptGuess } from '@chalkpost/domain/review/flags';
import { getTint, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Row from '../common/Row';
import SlotSummary from '../program/SlotSummary';
import SourceQuote from './SourceQuote';

const HINTS_BY_KIND = {
  guess: 'Edit the numbers, or turn it into a note.',
  unread: 'Accept keeps it, as written, for your client.',
  header: 'This was read as a heading.',
};

export default function FlagCard({ flag, guess, strips, preferredUnit, onResolve, onEdit }) {
  const styles = useStyles();
  const canAccept = canAcceptGuess(guess);
  const buttonProps = { tone: 'warning', isCompact: true };
  return (
    <Column role="group" aria-label={`Line to check: ${flag.text}`} style={styles.card}>
      <Row align="flex-start">
        <Icon name="warning" tone="warning" size={18} />
        <AppText variant="label" tone="warning">
          {flag.reason}
        </AppText>
      </Row>
      <SourceQuote text={flag.text} strips={strips} />
      {guess && canAccept ? (
        <Column gap="xs" style={styles.guess}>
          <AppText variant="caption" tone="secondary">
            Best guess
          </AppText>
          <SlotSummary slot={guess} preferredUnit={preferredUnit} />
        </Column>
      ) : (
        <AppText variant="small">{HINTS_BY_KIND[flag.kind]}</AppText>
      )}
      <Row gap="none" wrap>
        <Button
          label="Accept"
          variant={canAccept ? 'filled' : 'text'}
          disabled={!canAccept}
          onPress={() => onResolve(flag, 'accept')}
          {...buttonProps}
        />
        <Button
          label="Edit"
          variant={canAccept ? 'text' : 'filled'}
          onPress={onEdit}
          {...buttonProps}
        />
        <Button
          label="Turn into note"
          variant="text"
          onPress={() => onResolve(flag, 'keepAsNote')}
          {...buttonProps}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    marginVertical: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: getTint(colors.warning),
  },
  guess: { padding: SPACING.sm, borderRadius: RADIUS.control, backgroundColor: colors.card },
}));
