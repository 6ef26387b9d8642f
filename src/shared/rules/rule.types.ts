/** A usable value, or what a form says about it. */
export type Checked<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

/** What an input must be. A form and the code that carries its value check it with the same rule. */
export type Rule<T> = (input: unknown) => Checked<T>;

export type Rules<T> = { [K in keyof T]: Rule<T[K]> };
