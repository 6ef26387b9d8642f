/** Engines may differ in the last digits of a sine or an exponential. */
export function rounded(data: unknown): unknown {
  return JSON.parse(JSON.stringify(data), (_, value) =>
    typeof value === 'number' ? Number(value.toFixed(6)) + 0 : value,
  );
}
