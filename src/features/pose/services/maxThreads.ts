/** More than this gains almost nothing on a model this small. */
export const MAX_THREADS = 4;
