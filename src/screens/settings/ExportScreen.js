import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ErrorNotice from '../../components/common/ErrorNotice';
import Icon from '../../components/common/Icon';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import Spinner from '../../components/common/Spinner';
import { useAccount } from '../../hooks/auth/useAccount';
import { useExportData } from '../../hooks/settings/useExportData';

const MESSAGES_ROW = { dataset: 'messages', title: 'Messages', icon: 'chatbubble-outline' };
const ROWS_BY_ROLE = {
  trainer: [
    { dataset: 'programs', title: 'Programs', icon: 'barbell-outline' },
    { dataset: 'clients', title: 'Clients and notes', icon: 'people-outline' },
    MESSAGES_ROW,
  ],
  client: [
    { dataset: 'workouts', title: 'Workouts', icon: 'barbell-outline' },
    { dataset: 'habits', title: 'Habits', icon: 'checkmark-circle-outline' },
    { dataset: 'check-ins', title: 'Check-ins', icon: 'clipboard-outline' },
    { dataset: 'health', title: 'Health data', icon: 'heart-outline' },
    MESSAGES_ROW,
  ],
};

export default function ExportScreen() {
  const { role } = useAccount();
  const exportData = useExportData();

  function renderIndicator(dataset) {
    const isExporting = exportData.isPending && exportData.variables === dataset;
    if (isExporting) return <Spinner label="Exporting" />;
    return <Icon name="download-outline" tone="secondary" />;
  }

  return (
    <Screen title="Export my data">
      <AppText tone="secondary">
        Each is a CSV file of all that has synced, and opens in any spreadsheet.
      </AppText>
      <Card>
        {ROWS_BY_ROLE[role].map(({ dataset, ...rowProps }) => (
          <ListRow
            key={dataset}
            trailing={renderIndicator(dataset)}
            disabled={exportData.isPending}
            onPress={() => exportData.mutate(dataset)}
            {...rowProps}
          />
        ))}
      </Card>
      <ErrorNotice error={exportData.error} />
    </Screen>
  );
}
