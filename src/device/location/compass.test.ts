import { watchHeadingAsync } from 'expo-location';
import { expect, it, vi } from 'vitest';
import { watchCompass } from './compass';

vi.mock('expo-location', () => ({ watchHeadingAsync: vi.fn() }));

it('reports only a true heading that the phone trusts, and stops when told', async () => {
  const [report, remove] = [vi.fn(), vi.fn()];
  vi.mocked(watchHeadingAsync).mockResolvedValue({ remove });
  const stop = watchCompass(report);
  const [onHeading, onError] = vi.mocked(watchHeadingAsync).mock.lastCall;
  onHeading({ trueHeading: 0, accuracy: 3 });
  onHeading({ trueHeading: -3.5, accuracy: 2 });
  onHeading({ trueHeading: -1, accuracy: 3 });
  onHeading({ trueHeading: 90, accuracy: 1 });
  onError('No compass');
  expect(report.mock.calls.flat()).toEqual([0, -3.5, undefined, undefined, undefined]);
  stop();
  await vi.waitFor(() => expect(remove).toHaveBeenCalledOnce());
});
