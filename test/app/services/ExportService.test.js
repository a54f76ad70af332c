import Papa from 'papaparse';
import { createExportCsv } from '../../../src/services/ExportService';

const ACCOUNT = { id: 'client', role: 'client' };

async function exportHabitNames(pages) {
  const database = {
    async readPage(source, pageIndex) {
      const index = pageIndex ?? 0;
      const documents = pages[index].map((habitName) => ({
        date: '2027-03-01',
        habitName,
        done: true,
      }));
      return { documents, nextCursor: index + 1 < pages.length ? index + 1 : null };
    },
  };
  const csvText = await createExportCsv(database, ACCOUNT, 'habits');
  return Papa.parse(csvText, { header: true }).data.map((row) => row.Habit);
}

test('every page is exported', async () => {
  expect(await exportHabitNames([['Walk'], ['Sleep'], []])).toEqual(['Walk', 'Sleep']);
});

test('commas, quotes and line breaks stay inside their cell', async () => {
  const name = 'Say "no",\nthen walk';
  expect(await exportHabitNames([[name]])).toEqual([name]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1', ' =1'])('%j stays text', async (formula) => {
  expect(await exportHabitNames([[formula]])).toEqual([`'${formula}`]);
});

test('an empty dataset is refused instead of giving an empty file', async () => {
  await expect(exportHabitNames([[]])).rejects.toMatchObject({ reason: 'empty-export' });
});
