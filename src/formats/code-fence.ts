/** Removes the Markdown fence around data that came from a chat or an AI reply. */
export function removeCodeFence(text: string): string {
  const trimmedText = text.trim();
  const opening = /^```\w*\r?\n/.exec(trimmedText);
  return opening && trimmedText.endsWith('\n```') ? trimmedText.slice(opening[0].length, -3) : text;
}
