import { parseArgs } from 'node:util';

import { KICK_TYPES, type KickType } from '@/features/kick';

import { UsageError } from '../UsageError';

export interface Options {
  files: string[];
  kickType?: KickType;
  json: boolean;
  recordingsFolder?: string;
}

function parse(args: string[]) {
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: { type: { type: 'string' }, json: { type: 'boolean' }, 'save-recordings': { type: 'string' } },
    });
  } catch (error) {
    throw new UsageError((error as Error).message);
  }
}

/** Takes "Front snap" and "front-snap" for "front_snap". */
function parseKickType(text: string): KickType {
  const kickType = KICK_TYPES.find((type) => type === text.trim().toLowerCase().replace(/[ -]/, '_'));
  if (!kickType)
    throw new UsageError(`There is no kick type "${text}". Choose from: ${KICK_TYPES.join(', ')}.`);
  return kickType;
}

export function parseOptions(args: string[]): Options {
  const { values, positionals } = parse(args);
  return {
    files: positionals,
    kickType: values.type === undefined ? undefined : parseKickType(values.type),
    json: values.json ?? false,
    recordingsFolder: values['save-recordings'],
  };
}
