import { areBoundsEqual, getCenter, type ScreenRegion } from '../automation/geometry';
import type { Screen } from '../automation/screen';
import type { TextMatchMode } from '../automation/selector';
import { findClosestText } from '../automation/text-matching';
import { UserError } from '../i18n/user-error';
import type { Bounds, Point, Screenshot } from '../platform/automation';
import { getErrorCode } from '../platform/platform-error';
import type { OcrLanguage, TemplateMatch } from '../platform/vision';
import { selectArea, type ImageReader, type TemplateSearch } from './image-reader';
import { findTextMatches, hasCyrillic, type OcrLine } from './text-layout';

const SECURE_WINDOW_RETRY_MS = 500;
/** A failure mentions a lesser match from this similarity on. */
const NEAR_MISS_THRESHOLD = 0.5;
const STILL_TOLERANCE = 24;
const STILL_SIMILARITY = 0.98;

export interface ScreenContext {
  screen: Screen;
  imageReader: ImageReader;
}

/** Something to look for in screenshots. */
export interface ScreenQuery<Match> {
  findMatch(screenshot: Screenshot): Promise<Match | undefined>;
  /** Describes why screenshot, the last one searched, had no match. */
  createError(screenshot: Screenshot): UserError | Promise<UserError>;
}

export interface TextSearch {
  text: string;
  matchMode: TextMatchMode;
  language: OcrLanguage | 'auto';
  region: ScreenRegion | undefined;
  /** Counted from 1. */
  matchNumber: number;
}

export function createImageQuery(
  imageReader: ImageReader,
  search: TemplateSearch,
): ScreenQuery<TemplateMatch> {
  return {
    findMatch: async (screenshot) => (await imageReader.findTemplate(screenshot, search))[0],
    async createError(screenshot) {
      const lenientSearch = { ...search, threshold: NEAR_MISS_THRESHOLD };
      const [nearMiss] = await imageReader.findTemplate(screenshot, lenientSearch);
      return nearMiss
        ? new UserError('vision.error.imageNearMiss', {
            ...getCenter(nearMiss.bounds),
            similarity: Math.floor(nearMiss.similarity * 100) / 100,
            threshold: search.threshold,
          })
        : new UserError('vision.error.imageNotFound');
    },
  };
}

export function createTextQuery(
  imageReader: ImageReader,
  { text, matchMode, language, region, matchNumber }: TextSearch,
): ScreenQuery<OcrLine> {
  const textLanguage = hasCyrillic(text) ? 'mixed' : 'latin';
  let lines: OcrLine[] = [];
  let matches: OcrLine[] = [];
  return {
    async findMatch(screenshot) {
      const area = selectArea(screenshot, region);
      lines = (
        await imageReader.recognizeRows(area, language === 'auto' ? textLanguage : language)
      ).flat();
      matches = findTextMatches(lines, text, matchMode);
      return matches[matchNumber - 1];
    },
    createError() {
      if (matches.length > 0) {
        return new UserError('vision.error.tooFewMatches', {
          text,
          matchNumber,
          total: matches.length,
        });
      }
      const closest = findClosestText(
        text,
        lines.map((line) => line.text),
      );
      return closest
        ? new UserError('vision.error.textNearMiss', { text, closest })
        : new UserError('vision.error.textNotFound', { text });
    },
  };
}

export async function explainMiss(
  imageReader: ImageReader,
  query: ScreenQuery<unknown>,
  screenshot: Screenshot,
): Promise<UserError> {
  return (await imageReader.isBlackedOut(screenshot))
    ? new UserError('vision.error.blackScreen')
    : query.createError(screenshot);
}

/**
 * Polls without holding the screen. A secure window does not end the watch, because the user may
 * only be passing through it. Returns the failure after timeoutSeconds, which may be Infinity.
 */
export async function watchForMatch<Match>(
  { screen, imageReader }: ScreenContext,
  query: ScreenQuery<Match>,
  timeoutSeconds: number,
): Promise<{ match: Match } | { createError(): Promise<unknown> }> {
  const { clock } = screen;
  const deadlineMs = clock.getElapsedMs() + timeoutSeconds * 1000;
  let last: Screenshot | undefined;
  for (;;) {
    try {
      const match = await screen.watchUntil(
        (screenshot) => query.findMatch((last = screenshot)),
        (deadlineMs - clock.getElapsedMs()) / 1000,
      );
      const createError = async (): Promise<UserError> =>
        last ? explainMiss(imageReader, query, last) : new UserError('vision.error.screenOff');
      return match === undefined ? { createError } : { match };
    } catch (error) {
      if (getErrorCode(error) !== 'SECURE_WINDOW') {
        throw error;
      }
      if (clock.getElapsedMs() >= deadlineMs) {
        return { createError: async () => error };
      }
      await clock.sleep(SECURE_WINDOW_RETRY_MS);
    }
  }
}

export async function waitForMatch<Match>(
  context: ScreenContext,
  query: ScreenQuery<Match>,
  timeoutSeconds: number,
): Promise<Match> {
  const outcome = await watchForMatch(context, query, timeoutSeconds);
  if ('match' in outcome) {
    return outcome.match;
  }
  throw await outcome.createError();
}

/** A blacked-out screenshot does not prove that anything has gone. */
export function createAbsenceQuery(
  imageReader: ImageReader,
  query: ScreenQuery<unknown>,
): ScreenQuery<true> {
  return {
    findMatch: async (screenshot) =>
      (await query.findMatch(screenshot)) || (await imageReader.isBlackedOut(screenshot))
        ? undefined
        : true,
    createError: () => new UserError('vision.error.imageStillVisible'),
  };
}

/** Holds the screen and waits until the match has stopped moving, so that a tap lands on it. */
export async function waitForTapTarget<Match extends { bounds: Bounds }>(
  { screen, imageReader }: ScreenContext,
  query: ScreenQuery<Match>,
  timeoutSeconds: number,
): Promise<Match & { point: Point }> {
  let screenshot: Screenshot | undefined;
  let previous: Match | undefined;

  async function isUnchanged({ path, width }: Screenshot, bounds: Bounds): Promise<boolean> {
    const next = await screen.takeScreenshot();
    if (next.width !== width) {
      return false;
    }
    const areas = [
      { path, bounds },
      { path: next.path, bounds },
    ] as const;
    const { similarity } = await imageReader.images.compareAreas(...areas, STILL_TOLERANCE);
    return similarity >= STILL_SIMILARITY;
  }

  const target = await screen.pollUntil(async () => {
    screenshot = await screen.takeScreenshot();
    const match = await query.findMatch(screenshot);
    // An animated target changes its pixels, but keeps its bounds from one poll to the next.
    const isStill =
      match &&
      ((previous && areBoundsEqual(previous.bounds, match.bounds)) ||
        (await isUnchanged(screenshot, match.bounds)));
    previous = match;
    return isStill ? match : undefined;
  }, timeoutSeconds);
  if (!target) {
    throw previous
      ? new UserError('vision.error.keptMoving')
      : await explainMiss(imageReader, query, screenshot!);
  }
  return { ...target, point: getCenter(target.bounds) };
}
