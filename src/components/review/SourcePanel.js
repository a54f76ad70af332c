import { splitLines } from '@chalkpost/domain/review/sourceLines';
import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { getTint, RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Column from '../common/Column';
import Icon from '../common/Icon';
import Row from '../common/Row';

/** The lines of `sourceText` in the inclusive `lineRange`, with those of `flags` in amber. */
export default function SourcePanel({ sourceText, lineRange, flags }) {
  const styles = useStyles();
  const lines = useMemo(
    () =>
      splitLines(sourceText).map((text, index) => ({
        key: String(index),
        text,
        number: index + 1,
      })),
    [sourceText],
  );
  const flaggedNumbers = new Set(flags.flatMap((flag) => flag.lineNumbers));

  function renderLine({ item: { number, text } }) {
    const isFlagged = flaggedNumbers.has(number);
    return (
      <Row align="flex-start" style={[styles.line, isFlagged && styles.flagged]}>
        <AppText
          variant="small"
          tone={isFlagged ? 'warning' : 'secondary'}
          align="right"
          style={styles.number}
        >
          {number}
        </AppText>
        <AppText variant="small" selectable style={styles.text}>
          {text}
        </AppText>
        {isFlagged && <Icon name="warning" tone="warning" size={16} />}
      </Row>
    );
  }

  return (
    <Column gap="none" style={styles.panel}>
      <AppText variant="label" tone="secondary" role="heading" aria-level={2} style={styles.title}>
        Your text
      </AppText>
      <FlatList
        key={lineRange.first}
        role="region"
        aria-label="Your text"
        tabIndex={0}
        data={lines.slice(lineRange.first - 1, lineRange.last)}
        renderItem={renderLine}
        initialNumToRender={30}
        windowSize={5}
      />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flex: 2,
    marginLeft: SPACING.md,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  title: { flexShrink: 0, padding: SPACING.md },
  line: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  flagged: { backgroundColor: getTint(colors.warning) },
  number: { flexShrink: 0, minWidth: SPACING.lg },
  text: { flex: 1 },
}));
