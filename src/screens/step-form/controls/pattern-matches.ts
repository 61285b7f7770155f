import { compilePattern, type PatternFlags } from '../../../engine/expressions/pattern';

export interface SubjectSpan {
  text: string;
  isMatch: boolean;
}

/** Splits subject at the non-empty matches of source. Throws a UserError for an invalid source. */
export function splitAtMatches(
  source: string,
  flags: PatternFlags,
  subject: string,
): SubjectSpan[] {
  const matcher = compilePattern(source, flags).matcher(subject);
  const spans: SubjectSpan[] = [];
  let offset = 0;
  while (matcher.find()) {
    if (matcher.end() > matcher.start()) {
      spans.push(
        { text: subject.slice(offset, matcher.start()), isMatch: false },
        { text: subject.slice(matcher.start(), matcher.end()), isMatch: true },
      );
      offset = matcher.end();
    }
  }
  return [...spans, { text: subject.slice(offset), isMatch: false }].filter(
    ({ text }) => text !== '',
  );
}
