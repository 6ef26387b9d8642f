import { drawKick, SAMPLE_KICKS, type KickType } from '@/features/kick';

import type { Input } from './analyze.types';

/** The drawn kicker's samples: all of them, or those of one kick type. */
export function sampleInputs(onlyType?: KickType): Input[] {
  return SAMPLE_KICKS.map((options, i) => ({
    name: `Drawn sample ${i + 1}`,
    kickType: options.kickType,
    open: () => drawKick(options),
  })).filter(({ kickType }) => onlyType === undefined || kickType === onlyType);
}
