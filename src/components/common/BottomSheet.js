import { SPACING } from '../../constants/theme';
import { createStylesHook, useIsWide } from '../../context/ThemeContext';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';
import SheetScrollView from './SheetScrollView';

/**
 * A sheet for input, centred on wide screens. Mount it to open it. `footer` stays in view.
 * With `isReadOnly` the content itself takes the focus, so that a keyboard can scroll it.
 */
export default function BottomSheet({
  title,
  onClose,
  footer,
  isReadOnly = false,
  children,
  ...modalProps
}) {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <Overlay label={title} isCentered={isWide} maxWidth={560} onClose={onClose} {...modalProps}>
      <Row justify="space-between" style={styles.header}>
        <AppText
          variant="heading"
          role="heading"
          aria-level={2}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon="close" label="Close" variant="plain" tone="text" onPress={onClose} />
      </Row>
      <SheetScrollView tabIndex={isReadOnly ? 0 : undefined} contentContainerStyle={styles.content}>
        {children}
      </SheetScrollView>
      {footer ? <Column style={styles.footer}>{footer}</Column> : null}
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingTop: SPACING.sm, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  title: { marginVertical: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.sm },
  footer: {
    padding: SPACING.md,
    paddingTop: SPACING.sm + SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
