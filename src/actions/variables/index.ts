import { dateCalculationActions } from './date-calculation-actions';
import { dateTextActions } from './date-text-actions';
import { durationActions } from './duration-actions';
import { encodingActions } from './encoding-actions';
import { formatActions } from './format-actions';
import { jsonActions } from './json-actions';
import { listItemActions } from './list-item-actions';
import { listTransformActions } from './list-transform-actions';
import { measurementActions } from './measurement-actions';
import { numberActions } from './number-actions';
import { regexActions } from './regex-actions';
import { tableColumnActions } from './table-column-actions';
import { tableQueryActions } from './table-query-actions';
import { tableRowActions } from './table-row-actions';
import { textAnalysisActions } from './text-analysis-actions';
import { textEditingActions } from './text-editing-actions';
import { textExtractionActions } from './text-extraction-actions';
import { variableActions } from './variable-actions';

export const variablesActions = [
  ...variableActions,
  ...textEditingActions,
  ...textExtractionActions,
  ...textAnalysisActions,
  ...regexActions,
  ...numberActions,
  ...measurementActions,
  ...dateTextActions,
  ...dateCalculationActions,
  ...durationActions,
  ...listItemActions,
  ...listTransformActions,
  ...tableRowActions,
  ...tableQueryActions,
  ...tableColumnActions,
  ...jsonActions,
  ...formatActions,
  ...encodingActions,
];
