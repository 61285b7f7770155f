import { cloneDeepWith, isEqual, mapKeys, merge } from 'es-toolkit';
import type { ActionDefinition } from '../../engine/action-definition';
import { listExpressionSources, parseTemplate } from '../../engine/expressions/template';
import type { RunHandle, RunResult } from '../../engine/run-request';
import { listStepVariables } from '../../engine/step-validation';
import { translate } from '../../i18n/i18n';
import type { Macro, StepParams } from '../../macro/macro';
import { buildGraphFromOutline, type StepOutline } from '../../macro/step-outline';
import {
  getField,
  isValueObject,
  VALUE_TYPES,
  type Value,
  type ValueObject,
  type ValueType,
} from '../../macro/values/value';
import type { CoreServices } from '../../runtime/core-services';
import type { AvailableVariable } from './form-variables';
import { findSingleExpression, formatTemplate } from './templates/template-editing';

// A trial runs one step alone and stores nothing: "Test this step" and the live result.

const OUTPUT_NAME = '_trialOutput';
/** The engine provides these inside a block and refuses them as inputs, so a trial renames them. */
const BLOCK_NAME_PATTERN = /"[^"]*"|'[^']*'|\.\w+|\b(loop|error|switch)\b/g;

/** A variable that the step reads and that has no value outside a run. */
export interface SampleVariable {
  name: string;
  type: ValueType;
  initialValue: Value;
}

export interface TrialRequest {
  macro: Macro;
  action: ActionDefinition;
  params: StepParams;
  samples: ValueObject;
  isDry: boolean;
  /** Time for the user to open the app that a screen step acts on. */
  delaySeconds?: number;
}

export interface TrialOutcome {
  status: 'ok' | 'failed' | 'stopped';
  /** The error, or what the step logged. */
  message: string;
  /** The line of the step's script that failed. */
  errorLine?: number;
  output: Value | undefined;
  changedVariables: ValueObject;
}

/** A step that only steers other steps means nothing alone. */
export function canTryAction(action: ActionDefinition): boolean {
  const { category, isCondition, output, effects, outlets = [], requiredParent } = action;
  const hasOwnResult =
    category !== 'logic' || isCondition || output !== undefined || effects.length > 0;
  return hasOwnResult && outlets.length === 0 && !requiredParent;
}

/** True for an action that only computes, so that it can run on every keystroke. */
export function hasLiveResult(action: ActionDefinition): boolean {
  const { category, isCondition, output, effects } = action;
  const isComputation =
    category === 'variables' ||
    isCondition ||
    (output !== undefined && category !== 'logic' && category !== 'wait');
  return isComputation && effects.length === 0 && canTryAction(action);
}

/** True when name is an operand of arithmetic or of a condition such as "is above". */
function isUsedAsNumber(name: string, params: StepParams): boolean {
  const values = Object.values(params).map((value) => value ?? null);
  const isCompared = values
    .flat()
    .filter(isValueObject)
    .some(
      ({ leftOperand, operator, rightOperand }) =>
        /^(greater|less)Than/.test(String(operator)) &&
        [leftOperand, rightOperand].map(findSingleExpression).includes(name),
    );
  return (
    isCompared ||
    listExpressionSources(values).some(
      (source) => /^[^"']*[-+*/%<>][^"']*$/.test(source) && source.split(/\W+/).includes(name),
    )
  );
}

function inferType(name: string, action: ActionDefinition, params: StepParams): ValueType {
  const kind = Object.entries(action.params).find(
    ([paramName]) => findSingleExpression(params[paramName]) === name,
  )?.[1].kind;
  return kind === 'duration' || isUsedAsNumber(name, params)
    ? 'number'
    : (VALUE_TYPES.find((type) => type === kind) ?? 'text');
}

/** Builds an object with the fields that the expressions read from name, such as `trigger.text`. */
function createFieldSamples(name: string, expressions: string[]): ValueObject {
  const sample: ValueObject = {};
  const paths = expressions
    .flatMap((source) => source.match(/[A-Za-z_]\w*(?:\.\w+)+/g) ?? [])
    .map((path) => path.split('.'));
  for (const [, ...fieldNames] of paths.filter(
    (path) => path[0] === name && path[1] !== 'length',
  )) {
    const leaf: Value = /index|count/i.test(fieldNames.at(-1) ?? '')
      ? 1
      : translate('form.sampleText');
    merge(
      sample,
      fieldNames.reduceRight<Value>(
        (value, fieldName) => ({ [fieldName]: value }),
        leaf,
      ) as ValueObject,
    );
  }
  return sample;
}

function createSampleValue(type: ValueType, fieldNames: string[]): Value {
  const columnNames = fieldNames.length > 0 ? fieldNames : ['name', 'value'];
  const createRow = (number: number): ValueObject =>
    Object.fromEntries(columnNames.map((name) => [name, number]));
  return {
    text: translate('form.sampleText'),
    number: 42,
    bool: true,
    list: [3, 1, 2],
    table: [createRow(1), createRow(2)],
    json: createRow(1),
  }[type];
}

/** isGlobal tells the names that have a real value and so need no sample. */
export function listSampleVariables(
  action: ActionDefinition,
  params: StepParams,
  locals: AvailableVariable[],
  isGlobal: (name: string) => boolean,
): SampleVariable[] {
  const expressions = Object.values(params).flatMap((value) =>
    listExpressionSources(value ?? null),
  );
  return [...new Set(listStepVariables(action, params).required)].flatMap(
    (name): SampleVariable[] => {
      if (name.startsWith('secret.') || isGlobal(name)) {
        return [];
      }
      const local = locals.find((variable) => variable.name === name);
      const fieldSamples = createFieldSamples(name, expressions);
      if (Object.keys(fieldSamples).length > 0) {
        return [{ name, type: 'json', initialValue: fieldSamples }];
      }
      const type = local && local.type !== 'any' ? local.type : inferType(name, action, params);
      return [{ name, type, initialValue: createSampleValue(type, local?.fieldNames ?? []) }];
    },
  );
}

function renameBlockNames(expression: string): string {
  return expression.replace(BLOCK_NAME_PATTERN, (match, name?: string) =>
    name ? `_${name}` : match,
  );
}

function renameSamples(samples: ValueObject): ValueObject {
  return mapKeys(samples, (_value, name) => renameBlockNames(String(name)));
}

function renameBlockNamesInParams(params: StepParams): StepParams {
  return cloneDeepWith(params, (value) =>
    typeof value === 'string'
      ? parseTemplate(value)
          .map((segment) =>
            segment.type === 'literal'
              ? segment.text
              : formatTemplate(renameBlockNames(segment.source)),
          )
          .join('')
      : undefined,
  );
}

function buildTrialSteps({ action, params, samples, delaySeconds }: TrialRequest): StepOutline[] {
  const hasBlockName = Object.keys(samples).some((name) => renameBlockNames(name) !== name);
  const assignOutput = (value: boolean): StepOutline[] => [
    { actionType: 'setVariable', params: { variableName: OUTPUT_NAME, value } },
  ];
  const step: StepOutline = {
    actionType: action.type,
    params: {
      ...(hasBlockName ? renameBlockNamesInParams(params) : params),
      outputName: OUTPUT_NAME,
      onError: 'fail',
    },
    blocks: action.isCondition ? { then: assignOutput(true), else: assignOutput(false) } : {},
  };
  return delaySeconds
    ? [{ actionType: 'waitForDuration', params: { durationSeconds: delaySeconds } }, step]
    : [step];
}

export function startTrial(
  { runs, createId }: Pick<CoreServices, 'runs' | 'createId'>,
  request: TrialRequest,
): RunHandle {
  const { macro, samples, isDry } = request;
  const { trigger, ...inputs } = renameSamples(samples);
  return runs.startRun({
    macro: { ...macro, graph: buildGraphFromOutline(buildTrialSteps(request), macro.id, createId) },
    inputs,
    triggerData: isValueObject(trigger) ? trigger : {},
    isTransient: true,
    isDry,
  });
}

export function readTrialOutcome(
  { run, log, variables }: RunResult,
  { samples, delaySeconds }: TrialRequest,
): TrialOutcome {
  const entry = log.entries[delaySeconds ? 1 : 0];
  // The first log entry also lists the inputs as changes.
  const inputs = renameSamples(samples);
  const changedNames = (entry?.changes ?? [])
    .map(({ name }) => name)
    .filter(
      (name) => name !== OUTPUT_NAME && !isEqual(getField(variables, name), getField(inputs, name)),
    );
  return {
    status: run.status === 'ok' || run.status === 'failed' ? run.status : 'stopped',
    message: run.status === 'ok' ? (entry?.message ?? '') : run.message,
    errorLine: run.failure?.line,
    output: getField(variables, OUTPUT_NAME),
    changedVariables: Object.fromEntries(
      changedNames.map((name) => [name, getField(variables, name) ?? null]),
    ),
  };
}
