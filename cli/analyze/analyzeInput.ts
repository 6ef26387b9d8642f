import { createKickAnalyzer } from '@/features/kick';

import type { Input, Report } from './analyze.types';

/** Feeds an input's frames to the analyzer of a live session. Returns why it failed, if it did. */
export async function analyzeInput(input: Input, report: Report): Promise<string | undefined> {
  const analyzer = createKickAnalyzer(input.kickType);
  let sawSomeone = false;
  let error: string | undefined;
  try {
    const { width, height, frames, durationMs } = await input.open();
    for await (const frame of frames) {
      sawSomeone ||= frame.points.length > 0;
      analyzer.push(frame, width / height).forEach(report.add);
      report.progress?.(frame.tMs, durationMs);
    }
  } catch (cause) {
    error = (cause as Error).message;
  }
  analyzer.finish().forEach(report.add);
  report.end({ sawSomeone, error });
  return error;
}
