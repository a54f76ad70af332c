import { Image } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../context/ThemeContext';
import AppText from '../common/AppText';
import Column from '../common/Column';

const MAX_STRIP_HEIGHT = 72;

/** The trainer's original `text`, under the `strips` of the photo that it was read from. */
export default function SourceQuote({ text, strips }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.quote}>
      <AppText variant="caption">
        {strips.length > 0 ? 'Read from your photo' : 'Original text'}
      </AppText>
      {strips.map(({ uri, aspectRatio }, index) => (
        <Image
          key={index}
          source={{ uri }}
          accessible
          aria-label="This line in your photo"
          resizeMode="contain"
          style={[styles.strip, { aspectRatio, maxWidth: aspectRatio * MAX_STRIP_HEIGHT }]}
        />
      ))}
      <AppText selectable>{text}</AppText>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  quote: { paddingLeft: SPACING.sm, borderLeftWidth: 2, borderColor: colors.outline },
  strip: { width: '100%', borderRadius: RADIUS.control / 2 },
}));
