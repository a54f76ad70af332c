import { MAX_MESSAGE_LENGTH } from '@chalkpost/domain/limits';
import { createTextSchema } from '@chalkpost/domain/schemas/fields';
import { StyleSheet } from 'react-native';
import MessageInput from '../../components/chat/MessageInput';
import Button from '../../components/common/Button';
import Column from '../../components/common/Column';
import ErrorNotice from '../../components/common/ErrorNotice';
import FieldError from '../../components/common/FieldError';
import IconButton from '../../components/common/IconButton';
import Row from '../../components/common/Row';
import { SIZES, SPACING } from '../../constants/theme';
import { useComposer } from '../../hooks/chat/useComposer';

const bodySchema = createTextSchema('A message', MAX_MESSAGE_LENGTH);

export default function Composer({ linkId, canDraft, onSend }) {
  const { text, setText, submitText, requestDraft, isDrafting, error } = useComposer(
    linkId,
    onSend,
  );
  const { data: body, error: lengthError } = bodySchema.safeParse(text);
  const handleSubmit = () => body && submitText();

  return (
    <Column style={styles.composer}>
      <ErrorNotice error={error} />
      <FieldError message={lengthError?.issues[0].message} />
      {canDraft && (
        <Row>
          <Button
            label="Draft reply"
            icon="sparkles"
            variant="tonal"
            isCompact
            isLoading={isDrafting}
            onPress={requestDraft}
          />
        </Row>
      )}
      <Row align="flex-end">
        <MessageInput value={text} onChangeText={setText} onSubmit={handleSubmit} />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="filled"
          disabled={!body}
          onPress={handleSubmit}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.content,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
