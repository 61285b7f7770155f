import { LIMITS } from '../macro/limits';
import type { Run, RunLog, RunStepLog, StepSummary } from '../macro/run';

/** A loop with more iterations shows only its first and its last one until it is expanded. */
const MAX_UNFOLDED_ITERATION_COUNT = 5;

export interface IterationRow {
  type: 'iteration';
  iterationIndex: number;
  durationMs: number;
  hasFailure: boolean;
  isExpanded: boolean;
}

export type LogRow = { key: string; depth: number } & (
  | { type: 'entry'; entry: RunStepLog }
  | IterationRow
  | { type: 'fold'; iterationCount: number; failureCount: number }
  | { type: 'omission'; omittedCount: number }
  | { type: 'skipped'; step: StepSummary }
);

interface EntryNode {
  entry: RunStepLog;
  children: EntryNode[];
}

function buildEntryTree(entries: RunStepLog[]): EntryNode[] {
  const roots: EntryNode[] = [];
  const ancestors: EntryNode[] = [];
  for (const entry of entries) {
    while ((ancestors.at(-1)?.entry.depth ?? -1) >= entry.depth) {
      ancestors.pop();
    }
    const node = { entry, children: [] };
    (ancestors.at(-1)?.children ?? roots).push(node);
    ancestors.push(node);
  }
  return roots;
}

/** Splits nodes wherever field changes. */
function splitNodes(nodes: EntryNode[], field: 'depth' | 'iterationIndex'): EntryNode[][] {
  const groups: EntryNode[][] = [];
  nodes.forEach((node, index) => {
    if (node.entry[field] !== nodes[index - 1]?.entry[field]) {
      groups.push([]);
    }
    groups.at(-1)!.push(node);
  });
  return groups;
}

function hasResult(nodes: EntryNode[], result: RunStepLog['result']): boolean {
  return nodes.some(
    ({ entry, children }) => entry.result === result || hasResult(children, result),
  );
}

function getEndMs(nodes: EntryNode[]): number {
  const { entry, children } = nodes.at(-1)!;
  return Math.max(entry.startedAtMs + entry.durationMs, children[0] ? getEndMs(children) : 0);
}

function buildIterationRows(
  nodes: EntryNode[],
  isLast: boolean,
  toggledKeys: ReadonlySet<string>,
): LogRow[] {
  const { entryIndex, depth, iterationIndex, startedAtMs } = nodes[0]!.entry;
  const key = `iteration-${entryIndex}`;
  // The last iteration is where a run failed or is now, so it starts expanded.
  const isExpanded = isLast !== toggledKeys.has(key);
  const durationMs = getEndMs(nodes) - startedAtMs;
  const hasFailure = hasResult(nodes, 'fail');
  return [
    { type: 'iteration', key, depth, iterationIndex, durationMs, hasFailure, isExpanded },
    ...(isExpanded ? buildNodeRows(nodes, toggledKeys) : []),
  ];
}

function buildLoopRows(iterations: EntryNode[][], toggledKeys: ReadonlySet<string>): LogRow[] {
  const { entryIndex, depth } = iterations[0]![0]!.entry;
  const key = `fold-${entryIndex}`;
  if (iterations.length <= MAX_UNFOLDED_ITERATION_COUNT || toggledKeys.has(key)) {
    return iterations.flatMap((nodes, index) =>
      buildIterationRows(nodes, index === iterations.length - 1, toggledKeys),
    );
  }
  const folded = iterations.slice(1, -1);
  const failureCount = folded.filter((nodes) => hasResult(nodes, 'fail')).length;
  return [
    ...buildIterationRows(iterations[0]!, false, toggledKeys),
    { type: 'fold', key, depth, iterationCount: folded.length, failureCount },
    ...buildIterationRows(iterations.at(-1)!, true, toggledKeys),
  ];
}

function buildNodeRows(nodes: EntryNode[], toggledKeys: ReadonlySet<string>): LogRow[] {
  return nodes.flatMap(({ entry, children }): LogRow[] => [
    { type: 'entry', key: `entry-${entry.entryIndex}`, depth: entry.depth, entry },
    ...buildBlockRows(children, toggledKeys),
  ]);
}

/** Only the direct children of a loop differ in iterationIndex, and only orphans in depth. */
function buildBlockRows(nodes: EntryNode[], toggledKeys: ReadonlySet<string>): LogRow[] {
  return splitNodes(nodes, 'depth').flatMap((siblings) => {
    const iterations = splitNodes(siblings, 'iterationIndex');
    return iterations.length > 1
      ? buildLoopRows(iterations, toggledKeys)
      : buildNodeRows(siblings, toggledKeys);
  });
}

/** Lists the rows of a run's log. toggledKeys are the iteration and fold rows that the user tapped. */
export function buildLogRows(
  { entries, omittedCount }: RunLog,
  failure: Run['failure'],
  toggledKeys: ReadonlySet<string>,
): LogRow[] {
  const gapIndex = omittedCount > 0 ? LIMITS.firstLogEntryCount : entries.length;
  const omissionRow: LogRow = { type: 'omission', key: 'omission', depth: 0, omittedCount };
  return [
    ...buildBlockRows(buildEntryTree(entries.slice(0, gapIndex)), toggledKeys),
    ...(omittedCount > 0 ? [omissionRow] : []),
    ...buildBlockRows(buildEntryTree(entries.slice(gapIndex)), toggledKeys),
    ...(failure?.remainingSteps ?? []).map((step): LogRow => ({
      type: 'skipped',
      key: `skipped-${step.stepId}`,
      depth: 0,
      step,
    })),
  ];
}

/** The index of the row at which the run failed, or -1. */
export function findFailedRowIndex(rows: LogRow[], failure: Run['failure']): number {
  return rows
    .map(
      (row) =>
        row.type === 'entry' &&
        row.entry.result === 'fail' &&
        row.entry.step.stepId === failure?.step.stepId,
    )
    .lastIndexOf(true);
}
