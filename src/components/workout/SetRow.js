import { formatSetTarget } from '@chalkpost/domain/format';
import { formatSetInput } from '@chalkpost/domain/workout/setValues';
import { memo } from 'react';
import { View } from 'react-native';
import { getTint, RADIUS, SIZES, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import { isDeepEqual } from '../../utils/isDeepEqual';
import AppText from '../common/AppText';
import Column from '../common/Column';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Touchable from '../common/Touchable';
import SetCheckbox from './SetCheckbox';

const NUMBER_WIDTH = 20;

function listCells({ fields, values }, unit) {
  const texts = formatSetInput(values, unit);
  const suffixes = {
    reps: values.reps === 1 ? 'rep' : 'reps',
    seconds: 's',
    distanceM: 'm',
    loadKg: unit,
  };
  return fields.map((field) => ({ text: texts[field], suffix: suffixes[field] }));
}

function SetRow({ slotId, exerciseName, row, unit, hasOwnTarget, actions }) {
  const styles = useStyles();
  const { setIndex, isLogged } = row;
  const cells = listCells(row, unit);
  const setName = `${exerciseName} set ${setIndex + 1}`;
  const spokenCells = cells.map(({ text, suffix }) =>
    text ? `${text} ${suffix}` : `${suffix} not set`,
  );
  const label = `${setName}: ${spokenCells.join(', ')}`;

  return (
    <Column gap="xs">
      {hasOwnTarget && (
        <AppText variant="caption" tone="secondary" style={styles.target}>
          {formatSetTarget(row.target, unit)}
        </AppText>
      )}
      <Row>
        <AppText variant="strong" tone="secondary" aria-hidden style={styles.number}>
          {setIndex + 1}
        </AppText>
        <Touchable
          aria-label={`Edit ${label}`}
          onPress={() => actions.editSet(slotId, setIndex)}
          style={styles.cells}
        >
          {cells.map(({ text, suffix }) => (
            <View key={suffix} style={[styles.cell, isLogged && styles.loggedCell]}>
              <AppText variant="heading" align="center">
                {text || '–'}{' '}
                <AppText variant="small" tone={isLogged ? 'text' : 'secondary'}>
                  {suffix}
                </AppText>
              </AppText>
            </View>
          ))}
        </Touchable>
        {row.values.seconds !== null && (
          <IconButton
            icon="play"
            label={`Start countdown for ${setName}`}
            disabled={isLogged}
            onPress={() => actions.startHold(slotId, setIndex)}
          />
        )}
        <SetCheckbox
          label={label}
          isLogged={isLogged}
          onPress={(onLogged) => actions.toggleSet(slotId, setIndex, onLogged)}
        />
      </Row>
    </Column>
  );
}

export default memo(SetRow, isDeepEqual);

const useStyles = createStylesHook((colors) => ({
  target: { marginLeft: NUMBER_WIDTH + SPACING.sm },
  number: { minWidth: NUMBER_WIDTH, flexShrink: 0 },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: '48%',
    maxWidth: '100%',
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  loggedCell: { borderColor: colors.transparent, backgroundColor: getTint(colors.success) },
}));
