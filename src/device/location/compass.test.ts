import { watchHeadingAsync, watchPositionAsync } from 'expo-location';
import { expect, it, vi } from 'vitest';
import { watchCompass } from './compass';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-location', () => ({
  Accuracy: {},
  watchHeadingAsync: vi.fn(),
  watchPositionAsync: vi.fn(),
}));

function open() {
  const [report, remove] = [vi.fn(), vi.fn()];
  for (const watch of [watchHeadingAsync, watchPositionAsync]) watch.mockResolvedValue({ remove });
  const stop = watchCompass(report);
  const [onHeading, onError] = watchHeadingAsync.mock.lastCall;
  const [, onPosition] = watchPositionAsync.mock.lastCall;
  return { report, remove, stop, onHeading, onError, onPosition };
}

it('reports only a true heading that the phone trusts, and stops when told', async () => {
  const { report, remove, stop, onHeading, onError } = open();
  onHeading({ trueHeading: 0, accuracy: 3 });
  onHeading({ trueHeading: -3.5, accuracy: 2 });
  onHeading({ trueHeading: -1, accuracy: 3 });
  onHeading({ trueHeading: 90, accuracy: 1 });
  onError('No compass');
  expect(report.mock.calls.flat()).toEqual([0, -3.5, undefined, undefined, undefined]);
  stop();
  await vi.waitFor(() => expect(remove).toHaveBeenCalledTimes(2));
});

it('drops a compass that has the accelerometer’s accuracy while the walk gainsays it', () => {
  const { report, onHeading, onPosition } = open();
  const afterWalking = (heading, speed) => {
    for (let fix = 0; fix < 4; fix++) onPosition({ coords: { heading, speed } });
    onHeading({ trueHeading: 350, accuracy: 3 });
    return report.mock.lastCall[0];
  };
  const walks = [
    [10, 1.2],
    [100, 0.2],
    [100, 1.2],
    [0, 0],
    [340, 1.2],
  ];
  expect(walks.map((walk) => afterWalking(...walk))).toEqual([350, 350, undefined, undefined, 350]);
});
