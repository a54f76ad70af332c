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
import { useToday } from '../../../hooks/common/useNow';
import { useActiveLinksQuery } from '../../../hooks/links/useLinks';
import { useSendProgram } from '../../../hooks/programs/useSendProgram';
import { openTab } from '../../../utils/navigation';

/** A client is filled in only if the trainer named them, or has no other. */
function findRecipient(links, linkId) {
  if (linkId) return links.find(({ id }) => id === linkId);
  return links.length === 1 ? links[0] : undefined;
}

/** Review's footer. `children` stand before the Send button. */
export default function SendBar({ program, initialLinkId, isReady, onSent, children }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const linksQuery = useActiveLinksQuery();
  const [linkId, setLinkId] = useState(initialLinkId);
  const [chosenDate, setChosenDate] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);

  const link = findRecipient(linksQuery.data ?? [], linkId);
  const firstName = link && getFirstName(link.clientName);
  const today = useToday(link?.summary?.timeZone);
  const dateProps = { value: chosenDate ?? today, today, onChange: setChosenDate };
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
          footer={<Button label={sendLabel} disabled={!canSend || !link} onPress={handleSend} />}
          onChoose={setLinkId}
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
