/** Stands in for the library's function where there is one thread. */
export function scheduleOnRN<Args extends unknown[]>(callback: (...args: Args) => void, ...args: Args): void {
  callback(...args);
}
