import { Platform } from 'react-native';

const { noteModalClosing, whenModalsAllow } = jest.requireActual('./modalTurns');

afterEach(() => jest.useRealTimers());

test('only iOS waits for a modal to go, and only just after one has closed', () => {
  jest.useFakeTimers();
  const present = jest.fn();
  noteModalClosing();
  whenModalsAllow(present);
  expect(present).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  jest.advanceTimersByTime(100);
  whenModalsAllow(present);
  expect(present).toHaveBeenCalledTimes(2);
});
