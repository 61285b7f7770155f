import { convertToText } from '../../macro/values/conversion';
import type { Value } from '../../macro/values/value';
import type { Resolver } from './scope';
import { compileSegments, compileStoredValue, parseTemplate } from './template';

/**
 * Compiles a stored value that stands for JSON. In JSON text, a variable is escaped inside quotes
 * and written as a JSON value outside them, so it can never change the structure. The result is
 * that text, or the value itself when stored is structured or exactly one template.
 */
export function compileJsonTemplate(stored: Value): Resolver {
  if (typeof stored !== 'string' || parseTemplate(stored.trim()).length <= 1) {
    return compileStoredValue(typeof stored === 'string' ? stored.trim() : stored);
  }
  const resolveSegments = compileSegments(stored);
  return (scope) => {
    let json = '';
    let isInString = false;
    for (const segment of resolveSegments(scope)) {
      if (segment.type === 'literal') {
        const quoteCount =
          segment.text.match(/\\[^]|"/g)?.filter((token) => token === '"').length ?? 0;
        isInString = isInString !== (quoteCount % 2 === 1);
        // A backslash directly before a variable would otherwise escape its first character.
        json += /(^|[^\\])(\\\\)*\\$/.test(segment.text) ? `${segment.text}\\` : segment.text;
      } else {
        json += isInString
          ? JSON.stringify(convertToText(segment.value)).slice(1, -1)
          : JSON.stringify(segment.value);
      }
    }
    return json;
  };
}
