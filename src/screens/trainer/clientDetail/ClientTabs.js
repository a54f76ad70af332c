import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/common/Button';
import ChipGroup from '../../../components/common/ChipGroup';
import Screen from '../../../components/common/Screen';
import { SIZES, SPACING } from '../../../constants/theme';
import Thread from '../../chat/Thread';
import ClientMenu from './ClientMenu';
import HabitsTab from './HabitsTab';
import HealthTab from './HealthTab';
import LogsTab from './LogsTab';
import PhotosTab from './PhotosTab';
import ProgramTab from './ProgramTab';

const TABS = [
  { value: 'program', label: 'Program', Content: ProgramTab },
  { value: 'logs', label: 'Logs', Content: LogsTab },
  { value: 'habits', label: 'Habits & Check-ins', Content: HabitsTab },
  { value: 'photos', label: 'Photos', Content: PhotosTab },
  { value: 'health', label: 'Health', Content: HealthTab },
  { value: 'chat', label: 'Chat', Content: Thread },
];

export default function ClientTabs({ link, tabName }) {
  const navigation = useNavigation();
  const { value, Content } = TABS.find((tab) => tab.value === tabName) ?? TABS[0];
  const { unreadCounts, lastCheckIn } = link.summary;
  const badgeCounts = { chat: unreadCounts.trainer, habits: lastCheckIn?.isWaiting ? 1 : 0 };

  const footer = value === 'program' && (
    <Button
      label="New program"
      icon="add"
      onPress={() => navigation.navigate('ImportForClient', { linkId: link.id })}
    />
  );

  return (
    <Screen
      title={link.clientName}
      actions={<ClientMenu link={link} />}
      footer={footer}
      isScrollable={false}
    >
      <View style={styles.tabs}>
        <ChipGroup
          role="tablist"
          label="Client sections"
          options={TABS.map((tab) => ({ ...tab, badgeCount: badgeCounts[tab.value] }))}
          value={value}
          isScrollable
          isEdgeToEdge
          onChange={(tab) => navigation.setParams({ tab })}
        />
      </View>
      <Content link={link} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.content,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
