import { LIMITS } from '../limits';
import type { Value } from './value';

export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  return `${text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Formats the start of value, reading no more of it than maxLength characters need. */
export function previewValue(value: Value, maxLength: number = LIMITS.previewLength): string {
  if (typeof value !== 'object' || value === null) {
    return truncateText(String(value), maxLength);
  }
  let preview = '';

  function appendValue(item: Value): void {
    if (typeof item !== 'object' || item === null) {
      preview += JSON.stringify(typeof item === 'string' ? item.slice(0, maxLength) : item);
    } else if (Array.isArray(item)) {
      preview += '[';
      for (let index = 0; index < item.length && preview.length <= maxLength; index++) {
        preview += index === 0 ? '' : ',';
        appendValue(item[index] ?? null);
      }
      preview += ']';
    } else {
      let separator = '';
      preview += '{';
      for (const key in item) {
        if (preview.length > maxLength) {
          break;
        }
        preview += `${separator}${JSON.stringify(key)}:`;
        appendValue(item[key] ?? null);
        separator = ',';
      }
      preview += '}';
    }
  }

  appendValue(value);
  return truncateText(preview, maxLength);
}
