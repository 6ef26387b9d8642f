import { KICK_TYPES, type KickType } from '@/features/kick';

/** The kick type that a link names, if it names one. */
export function kickTypeOf(param: unknown): KickType | undefined {
  return KICK_TYPES.find((kickType) => kickType === param);
}
