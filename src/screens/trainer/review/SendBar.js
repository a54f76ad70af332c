import { getFirstName } from '@chalkpost/domain/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import ErrorNotice from '../../../components/common/ErrorNotice';
import IconButton from '../../../components/common/IconButton';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import StartDateChips from '../../../components/program/StartDateChips';
import StartDatePicker from '../../../components/program/StartDatePicker';
import SendSheet from '../../../components/review/SendSheet';
import { SIZES } from '../../../constants/theme';
import { useIsWide } from '../../../context/ThemeContext';
import { useToast } from '../../../context/ToastContext';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useReviewRecipient } from '../../../hooks/import/useReviewRecipient';
import { useActiveLinksQuery } from '../../../hooks/links/useLinks';
import { useSendProgram } from '../../../hooks/programs/useSendProgram';
import { openTab } from '../../../utils/navigation';

/** Review's footer. `children` stand before the Send button. */
export default function SendBar({ program, initialLinkId, isReady, onSent, children }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const linksQuery = useActiveLinksQuery();
  const { link, selectLink, replacedTitles, dateProps } = useReviewRecipient(
    program,
    linksQuery.data ?? [],
    initialLinkId,
  );
  const [isChoosing, setIsChoosing] = useState(false);

  const firstName = link && getFirstName(link.clientName);
  const sendLabel = link ? `Send to ${firstName}` : 'Send';
  const canSend = isReady && isOnline;
  const openSheet = () => setIsChoosing(true);

  function handleSuccess() {
    if (navigation.isFocused()) {
      openTab(navigation, 'Clients');
      navigation.navigate('ClientDetail', { linkId: link.id });
    }
    showToast(`Sent to ${firstName}`);
    onSent();
  }

  // Unlike a callback given to `mutate`, this one also runs if the trainer has left the screen.
  const send = useSendProgram({ onSuccess: handleSuccess });

  function handleSend() {
    setIsChoosing(false);
    const request = { program, linkIds: [link.id], startDate: dateProps.value };
    send.mutate(request);
  }

  function handleInvite() {
    setIsChoosing(false);
    navigation.navigate('Invite');
  }

  const replacementWarning = replacedTitles.length > 0 && (
    <AppText variant="small" tone="warning">
      From the start date, this replaces {replacedTitles.join(', ')}
    </AppText>
  );
  const dateChips = isReady && link && (
    <>
      <AppText variant="caption" tone="secondary">
        Starts
      </AppText>
      <StartDateChips isScrollable {...dateProps} />
    </>
  );

  return (
    <>
      {isOnline ? (
        <ErrorNotice error={send.error} />
      ) : (
        <Notice tone="warning" icon="cloud-offline-outline" title="Sending needs a connection" />
      )}
      {!isWide && dateChips}
      {isReady && replacementWarning}
      <Row>
        {children}
        {isWide && dateChips}
        <IconButton icon="calendar-outline" label="Start date and client" onPress={openSheet} />
        <Button
          label={sendLabel}
          isLoading={send.isPending}
          disabled={!canSend}
          onPress={link ? handleSend : openSheet}
          style={isWide ? styles.wideButton : styles.button}
        />
      </Row>
      {isChoosing && (
        <SendSheet
          linksQuery={linksQuery}
          linkId={link?.id}
          footer={
            <>
              {isReady ? (
                replacementWarning
              ) : (
                <AppText variant="small" tone="warning">
                  Finish the review before you send.
                </AppText>
              )}
              <Button label={sendLabel} disabled={!canSend || !link} onPress={handleSend} />
            </>
          }
          onChoose={selectLink}
          onInvite={handleInvite}
          onClose={() => setIsChoosing(false)}
        >
          <StartDatePicker {...dateProps} />
        </SendSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  wideButton: { flexBasis: SIZES.wideButton, flexShrink: 1, marginLeft: 'auto' },
});
