import { renderHook } from '@testing-library/react-native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { useShareIntent } from 'expo-share-intent';
import { useSharedText } from '../../../src/services/ShareIntentService';

jest.mock('expo-share-intent', () => ({ useShareIntent: jest.fn() }));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

const onText = jest.fn();
const resetShareIntent = jest.fn();
const renderSharedText = () => renderHook(() => useSharedText((text) => onText(text)));

beforeEach(() => {
  jest.resetAllMocks();
  useShareIntent.mockReturnValue({ shareIntent: { text: null }, resetShareIntent });
  addEventListener.mockReturnValue({ remove: jest.fn() });
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
});

test('text from the share sheet is reported once, and then cleared', () => {
  useShareIntent.mockReturnValue({ shareIntent: { text: 'Squat 3x5' }, resetShareIntent });
  renderSharedText().rerender();
  expect(onText.mock.calls).toEqual([['Squat 3x5']]);
  expect(resetShareIntent).toHaveBeenCalledTimes(1);
});

test('the launch link is not reported again after a remount', () => {
  getLinkingURL.mockReturnValue('chalkpost://share?text=Squat%203x5');
  renderSharedText().unmount();
  renderSharedText();
  expect(onText.mock.calls).toEqual([['Squat 3x5']]);
});

test('a link that opens the running app is reported', () => {
  renderSharedText();
  const [[, handleUrl]] = addEventListener.mock.calls;
  handleUrl({ url: 'chalkpost://share?text=Bench%2075%25' });
  expect(onText.mock.calls).toEqual([['Bench 75%']]);
});
