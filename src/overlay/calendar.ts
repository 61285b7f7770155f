import { millisecondsInDay } from 'date-fns/constants';
import { chunk, range } from 'es-toolkit';
import { i18n, translate } from '../i18n/i18n';
import type { OverlayNode } from '../platform/overlay';
import { buildColumn, buildIconButton, buildRow, buildText } from './overlay-parts';

const CELL_HEIGHT = 40;

/** Dates are `YYYY-MM-DD`. They are computed in UTC, where every day has 24 hours. */
export interface CalendarContent {
  selectedDate: string;
  /** Any date of the month that is shown. */
  shownDate: string;
  onSelectDate(date: string): void;
  onShowDate(date: string): void;
}

function formatIsoDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

function createFormatter(options: Intl.DateTimeFormatOptions): (epochMs: number) => string {
  const format = new Intl.DateTimeFormat(i18n.language, { ...options, timeZone: 'UTC' });
  return (epochMs) => format.format(epochMs);
}

/** One month, in weeks that start on Monday. */
export function buildCalendar({
  selectedDate,
  shownDate,
  onSelectDate,
  onShowDate,
}: CalendarContent): OverlayNode {
  const shown = new Date(shownDate);
  const getMonthStartMs = (monthOffset: number): number =>
    Date.UTC(shown.getUTCFullYear(), shown.getUTCMonth() + monthOffset);
  const startMs = getMonthStartMs(0);
  const endMs = getMonthStartMs(1);
  const firstCellMs = startMs - ((new Date(startMs).getUTCDay() + 6) % 7) * millisecondsInDay;
  // Always six weeks, so that the arrows stay under the finger from month to month.
  const weeks = chunk(
    range(42).map((index) => firstCellMs + index * millisecondsInDay),
    7,
  );
  const formatWeekday = createFormatter({ weekday: 'short' });
  const formatFullDate = createFormatter({ day: 'numeric', month: 'long', year: 'numeric' });

  function buildDay(dayMs: number): OverlayNode {
    const isSelected = formatIsoDate(dayMs) === selectedDate;
    const color = dayMs >= startMs && dayMs < endMs ? 'text' : 'muted';
    return buildRow(
      {
        height: CELL_HEIGHT,
        radius: 12,
        isFlexible: true,
        isCentered: true,
        background: isSelected ? 'primary' : undefined,
        label: formatFullDate(dayMs),
        isChecked: isSelected,
        onTap: () => onSelectDate(formatIsoDate(dayMs)),
      },
      [
        buildText(isSelected ? 'strong' : 'body', String(new Date(dayMs).getUTCDate()), {
          color: isSelected ? 'on-primary' : color,
        }),
      ],
    );
  }

  return buildColumn({}, [
    buildRow({}, [
      buildIconButton('chevron-left', translate('overlay.previousMonth'), () =>
        onShowDate(formatIsoDate(getMonthStartMs(-1))),
      ),
      buildText('strong', createFormatter({ month: 'long', year: 'numeric' })(startMs), {
        isFlexible: true,
        isCentered: true,
      }),
      buildIconButton('chevron-right', translate('overlay.nextMonth'), () =>
        onShowDate(formatIsoDate(endMs)),
      ),
    ]),
    buildRow(
      { padding: [4, 0] },
      weeks[0]!.map((dayMs) =>
        buildText('caption', formatWeekday(dayMs), {
          isFlexible: true,
          isCentered: true,
          maxLineCount: 1,
        }),
      ),
    ),
    ...weeks.map((week) => buildRow({}, week.map(buildDay))),
  ]);
}
