import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/theme';
import AppText from '../common/AppText';
import Column from '../common/Column';
import CommentText from './CommentText';
import ExerciseTags from './ExerciseTags';
import LoggedSetRow, { logStyles } from './LoggedSetRow';

/** Prescribed beside actual. With `onEditSet(setIndex)`, each set can be corrected. */
export default function ExerciseLog({ plan, onEditSet }) {
  const rows = plan.isSkipped ? plan.rows.filter(({ isLogged }) => isLogged) : plan.rows;

  function renderColumnTitle(title, style) {
    return (
      <AppText
        variant="caption"
        tone="secondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={style}
      >
        {title}
      </AppText>
    );
  }

  return (
    <Column gap="xs">
      <AppText variant="strong" role="heading" aria-level={3}>
        {plan.name}
      </AppText>
      <ExerciseTags swappedFrom={plan.swappedFrom} isSkipped={plan.isSkipped} />
      {rows.length > 0 && (
        <View>
          <View aria-hidden style={logStyles.row}>
            {renderColumnTitle('Set', logStyles.number)}
            {renderColumnTitle('Prescribed', logStyles.targetCell)}
            {renderColumnTitle('Actual', logStyles.logCell)}
            <View style={logStyles.mark} />
          </View>
          {rows.map((row) => (
            <LoggedSetRow
              key={row.setIndex}
              plan={plan}
              row={row}
              onPress={onEditSet && (() => onEditSet(row.setIndex))}
            />
          ))}
        </View>
      )}
      <CommentText comment={plan.comment} />
    </Column>
  );
}
