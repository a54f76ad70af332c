import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions, Linking } from 'react-native';
import App from '../../../App';
import { fillPath, toNamePattern } from '../../support/screens/screenCases';
import { createMemoryServices } from './createMemoryServices';

const THURSDAY_NOON = new Date(2026, 2, 5, 12);
const SETTLE_STEP_MS = 100;
/** Covers a chain of dependent queries, and the stack's transition. */
const SETTLE_STEP_COUNT = 10;

export function setWindowSize(width, height) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

/** Gives each test a phone's window and a fake clock, and fails it on a console error or warning. */
export function setUpAppTests() {
  let consoleMessages;
  // React captures a stack for every element, which is slow at Jest's limit of 100 frames.
  Error.stackTraceLimit = 10;

  beforeEach(() => {
    jest.useFakeTimers({ now: THURSDAY_NOON, doNotFake: ['nextTick', 'setImmediate'] });
    setWindowSize(390, 844);
    consoleMessages = [];
    for (const level of ['error', 'warn']) {
      jest
        .spyOn(console, level)
        .mockImplementation((...values) => consoleMessages.push(format(...values)));
    }
  });

  afterEach(() => {
    jest.clearAllTimers();
    jest.clearAllMocks();
    expect(consoleMessages).toEqual([]);
  });
}

export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(async () => jest.advanceTimersByTime(SETTLE_STEP_MS));
  }
}

/** Starts the app at `path`, as a deep link would. It can be called again with the same services. */
export async function launchApp({ services, params }, path) {
  Linking.getInitialURL.mockResolvedValue(`chalkpost://${fillPath(path, params)}`);
  render(<App services={services} />);
  await settleApp();
}

/** Starts the app on a new device. Other options replace services. Returns the device. */
export async function renderApp(userId, path, { databaseStatus, ...serviceOverrides } = {}) {
  const device = createMemoryServices(userId, databaseStatus);
  Object.assign(device.services, serviceOverrides);
  await launchApp(device, path);
  return device;
}

export async function pressElement(element) {
  await act(async () => fireEvent.press(element));
  await settleApp();
}

/** Presses, in turn, the first button whose name starts with each of `names`. */
export async function pressButtons(...names) {
  for (const name of names) {
    await pressElement(screen.getAllByRole('button', { name: toNamePattern(name) })[0]);
  }
}

export async function typeText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function hasText(text) {
  return screen.queryAllByText(text, { exact: false }).length > 0;
}
