import { diffArrays } from 'diff';
import { isEqual } from 'es-toolkit';
import { getOutletLabel, getStepEntries } from '../../editor/step-entries';
import type { ActionRegistry } from '../../engine/action-definition';
import { describeStep, getParamLabel } from '../../engine/step-sentence';
import type { StepParams } from '../../macro/macro';
import type { SentencePart } from '../../macro/sentence';
import { buildStepTree } from '../../macro/step-tree';
import { describeTrigger, TRIGGER_REGISTRY } from '../../triggers/trigger-registry';
import type { MacroDraft } from './macro-draft';

/** One trigger or step of a preview. */
export interface DraftRow {
  id: string;
  isTrigger: boolean;
  type: string;
  params: StepParams;
  sentence: SentencePart[];
  depth: number;
  /** Set on the first step of a block. */
  blockLabel?: string;
  missingLabels: string[];
  warnings: string[];
  /** How the row differs from the previous draft. */
  change?: 'added' | 'changed' | 'removed';
}

function listRows(draft: MacroDraft, registry: ActionRegistry): DraftRow[] {
  const triggerRows = draft.triggers.map((trigger): DraftRow => {
    const { id, type, config } = trigger;
    const definition = TRIGGER_REGISTRY.get(type)!;
    return {
      id,
      isTrigger: true,
      type,
      params: config,
      sentence: describeTrigger(trigger),
      depth: 0,
      missingLabels: draft.missingNames[id]!.map((name) =>
        getParamLabel({ ...definition, params: definition.configParams }, name),
      ),
      warnings: [],
    };
  });
  const entries = [...getStepEntries(buildStepTree(draft.macro.graph)).values()];
  const stepRows = entries.map(({ step, depth, parent, incomingPoint }): DraftRow => {
    const action = registry.get(step.actionType)!;
    const startsBlock = parent && incomingPoint?.branch !== 'none';
    return {
      id: step.id,
      isTrigger: false,
      type: step.actionType,
      params: step.params,
      sentence: describeStep(action, step),
      depth,
      blockLabel: startsBlock
        ? getOutletLabel(parent.entry.step, parent.outlet, registry)
        : undefined,
      missingLabels: draft.missingNames[step.id]!.map((name) => getParamLabel(action, name)),
      warnings: draft.warnings[step.id]!,
    };
  });
  return [...triggerRows, ...stepRows];
}

/** Lists the rows of draft. With previous, it marks what differs and includes the removed rows. */
export function listDraftRows(
  draft: MacroDraft,
  previous: MacroDraft | undefined,
  registry: ActionRegistry,
): DraftRow[] {
  const rows = listRows(draft, registry);
  if (!previous) {
    return rows;
  }
  const previousRows = listRows(previous, registry);
  const parts = diffArrays(previousRows, rows, {
    comparator: (first, second) => first.type === second.type,
  });
  const getContent = ({ params, depth, blockLabel }: DraftRow): unknown => [
    params,
    depth,
    blockLabel,
  ];
  let previousIndex = 0;
  return parts.flatMap(({ value, added, removed }) =>
    value.map((row): DraftRow => {
      if (added) {
        return { ...row, change: 'added' };
      }
      const previousRow = previousRows[previousIndex++]!;
      if (removed) {
        return { ...row, change: 'removed', missingLabels: [], warnings: [] };
      }
      return isEqual(getContent(row), getContent(previousRow))
        ? row
        : { ...row, change: 'changed' };
    }),
  );
}
