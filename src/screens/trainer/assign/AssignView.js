import { formatCount, getFirstName } from '@chalkpost/domain/format';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import ClientPicker from '../../../components/assign/ClientPicker';
import PreviewSection from '../../../components/assign/PreviewSection';
import SendResultsSheet from '../../../components/assign/SendResultsSheet';
import SendSummary from '../../../components/assign/SendSummary';
import StartDateSection from '../../../components/assign/StartDateSection';
import Button from '../../../components/common/Button';
import Column from '../../../components/common/Column';
import ErrorNotice from '../../../components/common/ErrorNotice';
import Notice from '../../../components/common/Notice';
import Row from '../../../components/common/Row';
import Screen from '../../../components/common/Screen';
import { SIZES } from '../../../constants/theme';
import { useIsWide } from '../../../context/ThemeContext';
import { useToast } from '../../../context/ToastContext';
import { useAssignForm } from '../../../hooks/programs/useAssignForm';
import { useAssignSender } from '../../../hooks/programs/useAssignSender';
import { useProgramDraft } from '../../../hooks/programs/usePrograms';
import { openTab } from '../../../utils/navigation';

/** Keeps the start date within reach on a phone, however long the roster is. */
const PHONE_ROW_COUNT = 6;

function getSendLabel(recipients) {
  if (recipients.length === 0) return 'Send';
  if (recipients.length === 1) return `Send to ${getFirstName(recipients[0].name)}`;
  return `Send to ${formatCount(recipients.length, 'client')}`;
}

export default function AssignView({ program, links, initialLinkId, editedStartDate }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const showToast = useToast();
  const [draft] = useProgramDraft(program.id);
  const form = useAssignForm(program, links, { initialLinkId, editedStartDate });
  const sender = useAssignSender(program.id);
  const showsResults = sender.results.length > 1 && isFocused;
  const Layout = isWide ? Row : Column;
  const phoneRowCount = initialLinkId ? 0 : PHONE_ROW_COUNT;
  const paneFlex = isWide ? 1 : undefined;

  function handleResults(results) {
    if (results.length > 1) return;
    const [{ linkId, name }] = results;
    showToast(`Program sent to ${getFirstName(name)}`);
    openTab(navigation, 'Clients');
    navigation.navigate('ClientDetail', { linkId });
  }

  const footer = (
    <>
      {!showsResults && <ErrorNotice error={sender.error} />}
      <Column style={isWide && styles.wideActions}>
        <SendSummary recipients={form.selectedRecipients} />
        <Button
          label={getSendLabel(form.selectedRecipients)}
          icon="paper-plane"
          disabled={form.selectedRecipients.length === 0}
          isLoading={sender.isSending}
          onPress={() => sender.send(form.selectedRecipients, handleResults)}
        />
      </Column>
    </>
  );

  return (
    <Screen title="Assign" subtitle={program.title} maxWidth={SIZES.wideContent} footer={footer}>
      {draft && (
        <Notice
          tone="warning"
          title="This program has unsaved changes"
          detail="Clients get the saved version. Save it in the editor to include them."
        />
      )}
      <Layout gap="lg" align="stretch">
        <Column flex={paneFlex}>
          <ClientPicker
            recipients={form.recipients}
            collapsedCount={isWide ? Infinity : phoneRowCount}
            onChange={form.selectIds}
          />
        </Column>
        <Column flex={paneFlex} gap="lg">
          <StartDateSection form={form} />
          <PreviewSection program={program} form={form} />
        </Column>
      </Layout>
      {showsResults && (
        <SendResultsSheet
          results={sender.results}
          isSending={sender.isSending}
          error={sender.error}
          onRetry={sender.retry}
          onClose={() => openTab(navigation, 'Clients')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideActions: { alignSelf: 'flex-end', minWidth: SIZES.wideButton },
});
