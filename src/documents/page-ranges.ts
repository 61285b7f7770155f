import { range, uniq } from 'es-toolkit';
import { UserError } from '../i18n/user-error';

const RANGE_PATTERN = /^(\d+|last)(?:(-)(\d+|last)?)?$/;

/**
 * Returns the distinct zero-based indices that text such as `1-3, 7, 9-` or `last` selects, in the
 * order written. No text selects every page.
 */
export function selectPageIndices(text: string | undefined, pageCount: number): number[] {
  if (text === undefined) {
    return range(pageCount);
  }
  const parts = text
    .toLowerCase()
    .replace(/[[\]"]/g, '')
    .replace(/ ?[-–] ?/g, '-')
    .split(/[,;\s]+/);
  const indices = parts.filter(Boolean).flatMap((part) => {
    const match = RANGE_PATTERN.exec(part);
    if (!match) {
      throw new UserError('documents.error.pageRange', { text });
    }
    const [first, last] = [match[1], match[2] ? (match[3] ?? 'last') : match[1]].map((bound) => {
      const pageNumber = bound === 'last' ? pageCount : Number(bound);
      if (pageNumber < 1 || pageNumber > pageCount) {
        throw new UserError('documents.error.noPage', { pageNumber, pageCount });
      }
      return pageNumber - 1;
    }) as [number, number];
    return first <= last ? range(first, last + 1) : range(first, last - 1, -1);
  });
  if (indices.length === 0) {
    throw new UserError('documents.error.pageRange', { text });
  }
  return uniq(indices);
}
