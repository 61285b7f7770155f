import type { StepClock } from '../../engine/step-context';
import { BATCH_SIZE } from './iteration';

/** Splits text into user-perceived characters: an emoji or an accented letter is one. Stops after maxCount. */
export async function splitCharacters(
  text: string,
  clock: StepClock,
  maxCount = Infinity,
): Promise<string[]> {
  const { splitGraphemes } = await import('unicode-segmenter/grapheme');
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length >= maxCount) {
      break;
    }
    if (characters.push(character) % BATCH_SIZE === 0) {
      await clock.yieldControl();
    }
  }
  return characters;
}

/** A final line break does not start another line. */
export function splitLines(text: string): string[] {
  const lines = text.split(/\r\n?|\n/);
  return lines.at(-1) === '' ? lines.slice(0, -1) : lines;
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}
