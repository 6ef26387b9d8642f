export const sorted = [2, 1].toSorted().at(-1);
export const groups = Object.groupBy([1, 2], String);
export const format = new Intl.RelativeTimeFormat(navigator.language);
