/** File names and quoted file contents may hold line breaks and terminal codes. */
export function oneLine(text: string): string {
  return text.replace(/\p{Cc}/gu, '\uFFFD');
}
