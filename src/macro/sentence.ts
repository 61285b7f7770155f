/** A run of a step's sentence: plain text, a highlighted value or a variable chip. */
export interface SentencePart {
  type: 'text' | 'value' | 'variable';
  text: string;
}

export function formatSentence(parts: SentencePart[]): string {
  return parts.map((part) => part.text).join('');
}
