import { Image, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Tag from '../common/Tag';
import Touchable from '../common/Touchable';

/** A badge has to fit a tile that is a third of the screen wide. */
const BADGE_FONT_SCALE = 1.15;

/** A thumbnail with its upload state. It is a checkbox while `isSelected` is a boolean. */
export default function PhotoTile({ uri, label, syncState, isSelected, onPress, onRetry }) {
  const styles = useStyles();
  const isSelectable = isSelected !== undefined;
  return (
    <View style={styles.tile}>
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-label={label}
        aria-checked={isSelected}
        onPress={onPress}
        style={[styles.frame, isSelected && styles.selectedFrame]}
      >
        {uri ? (
          <Image source={{ uri }} aria-hidden style={styles.image} />
        ) : (
          <Icon name="image-outline" size={28} tone="secondary" />
        )}
        {isSelectable && (
          <View style={styles.selectionMark}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              tone="primary"
            />
          </View>
        )}
      </Touchable>
      {syncState === 'pending' && (
        <View style={[styles.badge, styles.pendingBadge]}>
          <Tag
            label="Waiting"
            icon="cloud-upload-outline"
            tone="warning"
            maxFontScale={BADGE_FONT_SCALE}
          />
        </View>
      )}
      {syncState === 'refused' && (
        <Button
          label="Retry"
          aria-label={`Retry: ${label}`}
          tone="danger"
          isCompact
          maxFontScale={BADGE_FONT_SCALE}
          onPress={onRetry}
          style={styles.badge}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { flex: 1 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  selectedFrame: { borderWidth: 3, borderColor: colors.fill },
  image: { width: '100%', height: '100%' },
  selectionMark: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  badge: { position: 'absolute', bottom: SPACING.xs, alignSelf: 'center', maxWidth: '100%' },
  pendingBadge: {
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
