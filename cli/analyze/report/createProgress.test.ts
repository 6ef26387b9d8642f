import { createProgress } from './createProgress';

test('a log gets no progress for a short clip, then a line every five seconds', () => {
  const write = jest.fn();
  jest.useFakeTimers();
  const stderr = jest.spyOn(process, 'stderr', 'get').mockReturnValue({ isTTY: false, write });
  const { show } = createProgress('long.mov');
  for (let second = 1; second <= 12; second++) {
    jest.advanceTimersByTime(1000);
    show(second * 6500, 130_000);
  }
  stderr.mockRestore();
  jest.useRealTimers();
  expect(write.mock.calls.flat()).toEqual([
    'Analysed 0:32.5 of 2:10.0 (25%): long.mov\n',
    'Analysed 1:05.0 of 2:10.0 (50%): long.mov\n',
  ]);
});
