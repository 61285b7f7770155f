import type { Macro, StepParams } from '../../src/macro/macro';
import type { StepOutline } from '../../src/macro/step-outline';

export interface SampleMacro extends Pick<Macro, 'name' | 'icon' | 'color' | 'enabled'> {
  outlines: StepOutline[];
}

function buildStep(
  actionType: string,
  params: StepParams,
  blocks?: StepOutline['blocks'],
): StepOutline {
  return { actionType, params, blocks };
}

function buildComparison(leftOperand: string, operator: string, rightOperand: number): StepParams {
  return { conditions: [{ leftOperand, operator, rightOperand }] };
}

export const SAMPLE_GLOBALS = { glassCount: 5, dailyGoal: 8 };

export const SAMPLE_MACROS = {
  water: {
    name: 'Count a glass of water',
    icon: 'glass-water',
    color: 'teal',
    enabled: true,
    outlines: [
      buildStep('incrementVariable', { variableName: 'glassCount', amount: 1 }),
      buildStep(
        'evaluateCondition',
        buildComparison('{{dailyGoal - glassCount}}', 'greaterThan', 0),
        {
          then: [buildStep('writeLog', { message: '{{dailyGoal - glassCount}} to go' })],
          else: [buildStep('writeLog', { message: 'Goal reached' })],
        },
      ),
    ],
  },
  // Its eighth amount is not a number, which shows a failure inside a loop.
  expenses: {
    name: 'Add up expenses',
    icon: 'receipt-text',
    color: 'emerald',
    enabled: true,
    outlines: [
      buildStep('setVariable', { variableName: 'total', value: 0 }),
      buildStep(
        'repeatForEach',
        { items: [42.5, 8, 12.25, 3.5, 60, 19, 7.75, 'pending', 15], itemName: 'amount' },
        { loop: [buildStep('incrementVariable', { variableName: 'total', amount: '{{amount}}' })] },
      ),
      buildStep('writeLog', { message: 'Spent {{total}} this week' }),
    ],
  },
  tea: {
    name: 'Tea timer',
    icon: 'coffee',
    color: 'amber',
    enabled: true,
    outlines: [
      buildStep('setVariable', { variableName: 'tea', value: 'Sencha' }),
      buildStep('waitForDuration', { durationSeconds: 120 }),
      buildStep('writeLog', { message: '{{tea}} is ready' }),
    ],
  },
  clock: {
    name: 'Read the clock',
    icon: 'clock',
    color: 'indigo',
    enabled: false,
    outlines: [
      buildStep('openApp', { appIdentifier: 'Clock' }),
      buildStep('readScreenText', { outputName: 'screenText' }),
    ],
  },
} satisfies Record<string, SampleMacro>;
