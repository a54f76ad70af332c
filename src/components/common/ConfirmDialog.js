import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import Overlay from './Overlay';
import Row from './Row';

/** Mount it to open it. It stays open while `isLoading`, and shows `error` if the action fails. */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Overlay label={title} isCentered maxWidth={420} onClose={onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <AppText variant="heading" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText tone="secondary">{message}</AppText>
        {children}
        <ErrorNotice error={error} />
        <Row justify="flex-end" wrap>
          <Button label={cancelLabel} variant="text" isCompact onPress={onCancel} />
          <Button
            label={confirmLabel}
            tone={isDestructive ? 'danger' : 'primary'}
            isCompact
            isLoading={isLoading}
            onPress={onConfirm}
          />
        </Row>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});
