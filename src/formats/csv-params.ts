import {
  defineBooleanParam,
  defineChoiceParam,
  defineNumberParam,
  makeOptional,
} from '../actions/params';

/** Spread into an action's params. The resolved values are GridOptions. */
export const HEADER_PARAMS = {
  hasHeader: defineBooleanParam({ defaultValue: true, labelKey: 'csv.hasHeader' }),
  headerRowNumber: makeOptional(
    defineNumberParam({
      min: 1,
      isInteger: true,
      isAdvanced: true,
      labelKey: 'csv.headerRowNumber',
      isVisible: ({ hasHeader }) => hasHeader !== false,
    }),
  ),
  keepsSummaryRows: defineBooleanParam({
    isAdvanced: true,
    labelKey: 'csv.keepsSummaryRows',
    isVisible: ({ hasHeader }) => hasHeader !== false,
  }),
};

/** Spread into an action's params. The resolved values are CsvReadOptions. */
export const CSV_READ_PARAMS = {
  ...HEADER_PARAMS,
  delimiter: defineChoiceParam({
    options: ['auto', 'comma', 'semicolon', 'tab', 'pipe'],
    optionKeyPrefix: 'csv.delimiter',
    labelKey: 'csv.delimiter',
    isAdvanced: true,
  }),
  numberFormat: defineChoiceParam({
    options: ['auto', 'point', 'comma', 'text'],
    optionKeyPrefix: 'csv.numberFormat',
    labelKey: 'csv.numberFormat',
    isAdvanced: true,
  }),
  isTrimmed: defineBooleanParam({
    defaultValue: true,
    labelKey: 'csv.isTrimmed',
    isAdvanced: true,
  }),
};

/** Spread into an action's params. The resolved values are CsvWriteOptions. */
export const CSV_WRITE_PARAMS = {
  delimiter: defineChoiceParam({
    options: ['comma', 'semicolon', 'tab', 'pipe'],
    optionKeyPrefix: 'csv.delimiter',
    labelKey: 'csv.delimiter',
  }),
  hasHeader: defineBooleanParam({ defaultValue: true, labelKey: 'csv.writeHeader' }),
  hasDecimalComma: defineBooleanParam({ labelKey: 'csv.hasDecimalComma', isAdvanced: true }),
  isAlwaysQuoted: defineBooleanParam({ labelKey: 'csv.isAlwaysQuoted', isAdvanced: true }),
  lineEnding: defineChoiceParam({
    options: ['crlf', 'lf'],
    optionKeyPrefix: 'csv.lineEnding',
    labelKey: 'csv.lineEnding',
    isAdvanced: true,
  }),
};
