import { toDateString } from '@chalkpost/domain/dates';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { shareCsvFile } from '../../services/CsvFileService';
import { createExportCsv } from '../../services/ExportService';
import { useAccount } from '../auth/useAccount';

export function useExportData() {
  const { database } = useServices();
  const account = useAccount();
  return useMutation({
    async mutationFn(dataset) {
      const csvText = await createExportCsv(database, account, dataset);
      await shareCsvFile(`chalkpost-${dataset}-${toDateString(new Date())}.csv`, csvText);
    },
  });
}
