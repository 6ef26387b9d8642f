import type { Input } from './analyze.types';
import { analyzeInput } from './analyzeInput';
import { openFile } from './openFile';
import { parseOptions } from './parseOptions';
import { jsonReport } from './report/jsonReport';
import { oneLine } from './report/oneLine';
import { tableReport } from './report/tableReport';
import { sampleInputs } from './sampleInputs';

/** Returns the exit code: 1 when any file could not be analysed. */
export async function analyzeCommand(args: string[]): Promise<number> {
  const { files, kickType, json, recordingsFolder } = parseOptions(args);
  const inputs: Input[] = files.map((name) => ({
    name,
    kickType: kickType ?? 'front_snap',
    open: () => openFile(name, recordingsFolder),
  }));

  let exitCode = 0;
  for (const input of inputs.length > 0 ? inputs : sampleInputs(kickType)) {
    const error = await analyzeInput(input, json ? jsonReport(input) : tableReport(input));
    if (error === undefined) continue;
    console.error(oneLine(`${input.name}: ${error}`));
    exitCode = 1;
  }
  return exitCode;
}
