import {
  BooleanControl,
  ChoiceControl,
  MultiChoiceControl,
  WeekdaysControl,
} from './ChoiceControls';
import { ColorControl } from './ColorControl';
import { ConditionsControl } from './ConditionsControl';
import { DeferredValueControl } from './LocalVariables';
import { MacroControl } from './MacroControl';
import { DurationControl, NumberControl } from './NumberControls';
import type { ParamControls } from './param-control';
import { PatternControl } from './PatternControl';
import { KeyValueControl, RowsControl } from './RowControls';
import { SecretControl } from './SecretControl';
import { CodeControl, TextControl, VariableNameControl } from './TextControls';
import { DateTimeControl, TimeOfDayControl } from './TimeControls';
import { StructureControl, ValueControl } from './ValueControls';

export const genericControls: ParamControls = {
  boolean: BooleanControl,
  choice: ChoiceControl,
  code: CodeControl,
  color: ColorControl,
  conditions: ConditionsControl,
  dateTime: DateTimeControl,
  deferredValue: DeferredValueControl,
  duration: DurationControl,
  json: StructureControl,
  keyValue: KeyValueControl,
  list: StructureControl,
  macro: MacroControl,
  multiChoice: MultiChoiceControl,
  number: NumberControl,
  pattern: PatternControl,
  rows: RowsControl,
  secret: SecretControl,
  table: StructureControl,
  text: TextControl,
  timeOfDay: TimeOfDayControl,
  value: ValueControl,
  variableName: VariableNameControl,
  weekdays: WeekdaysControl,
};
