import { convertToKg, formatLoad } from '@chalkpost/domain/units';
import { fireEvent, screen } from '@testing-library/react-native';
import { getChartLayout } from '../../../src/components/charts/chartLayout';
import { renderApp, setUpAppTests } from '../support/renderApp';

setUpAppTests();

test('a chart in pounds has round ticks', () => {
  const points = [
    { date: '2026-01-05', value: convertToKg(155, 'lb') },
    { date: '2026-01-12', value: convertToKg(175, 'lb') },
  ];
  const formatValue = (kilograms) => formatLoad(kilograms, 'lb');

  const { ticks } = getChartLayout({
    points,
    width: 300,
    height: 180,
    formatValue,
    weightUnit: 'lb',
  });

  expect(ticks.map(({ text }) => text)).toEqual(['150 lb', '160 lb', '170 lb', '180 lb']);
});

test('touching a chart shows the value and date of a point', async () => {
  await renderApp('client', 'progress');
  const [exerciseCursor] = screen.getAllByTestId('chart-cursor');

  fireEvent(exerciseCursor, 'responderRelease', { nativeEvent: { locationX: 0 } });

  expect(screen.getByText(/^102.5 kg · \d+ \w{3} \d{4}$/)).toBeOnTheScreen();
});
