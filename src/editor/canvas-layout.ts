import type { ActionRegistry } from '../engine/action-definition';
import type { Branch, Outlet, Step } from '../macro/macro';
import type { StepNode, StepTree } from '../macro/step-tree';
import {
  getPointAfter,
  isErrorBlock,
  listVisibleOutlets,
  START_POINT,
  type InsertionPoint,
} from './step-entries';
import { hasStoredPosition, type Point } from './step-positions';

export const NODE_WIDTH = 168;
export const NODE_HEIGHT = 54;
export const START_SIZE = { width: 96, height: 32 };
const STEP_GAP = 40;
const BRANCH_GAP = 68;
const JOIN_GAP = 44;
const COLUMN_GAP = 20;
/** Width of a column without steps, which holds only an edge and its label. */
const LANE_WIDTH = 104;
const LOOP_MARGIN = 22;
const PORT_SPACING = 56;
const DETACHED_GAP = 56;

export interface Rect extends Point {
  width: number;
  height: number;
}

/** A point from which a connection can be dragged. */
export interface CanvasPort extends Point {
  point: InsertionPoint;
}

export interface CanvasNode extends Rect {
  step: Step;
  ports: CanvasPort[];
}

export interface CanvasEdge {
  key: string;
  /** Where a step that is inserted on the edge goes; null for an edge that takes none. */
  point: InsertionPoint | null;
  /** null when the edge ends at a join. */
  targetId: string | null;
  /** Set on the edge that starts a block. */
  block?: { owner: Step; outlet: Outlet };
  waypoints: Point[];
}

export interface CanvasLayout {
  nodes: CanvasNode[];
  edges: CanvasEdge[];
  /** Where the blocks of a step meet again. */
  joins: (Point & { ownerId: string })[];
  /** The path of each loop from its join back to its step: the top, left and bottom of the rectangle. */
  loopReturns: (Rect & { ownerId: string })[];
  startPort: CanvasPort;
  bounds: Rect;
}

interface Column {
  /** `none` is the path of a step that succeeds and skips its error block. */
  branch: Branch;
  width: number;
}

/** The start of the edge that leads to the next step or join. */
type OpenEdge = Pick<CanvasEdge, 'block'> & { point: InsertionPoint; start: Point };

export function getBoundingRect(points: Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function doRectsIntersect(first: Rect, second: Rect): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

function sumColumnWidths(columns: Column[]): number {
  return columns.reduce((sum, { width }) => sum + width + COLUMN_GAP, -COLUMN_GAP);
}

/** Places a sequence from top to bottom and the blocks of a step side by side, below the start. */
class LayoutBuilder {
  readonly nodes: CanvasLayout['nodes'] = [];
  readonly edges: CanvasLayout['edges'] = [];
  readonly joins: CanvasLayout['joins'] = [];
  readonly loopReturns: CanvasLayout['loopReturns'] = [];
  private readonly columnsByNode = new Map<StepNode, Column[]>();

  constructor(private readonly registry: ActionRegistry) {}

  measureSequence(sequence: StepNode[]): number {
    return sequence.reduce(
      (width, node) => Math.max(width, NODE_WIDTH, sumColumnWidths(this.getColumns(node))),
      LANE_WIDTH,
    );
  }

  /** Returns the open edge after the last step. incoming is null for a detached sequence. */
  placeSequence(sequence: StepNode[], centerX: number, incoming: OpenEdge | null): OpenEdge | null {
    let openEdge = incoming;
    for (const node of sequence) {
      const { step } = node;
      const top =
        (openEdge?.start.y ?? START_SIZE.height) + (openEdge?.block ? BRANCH_GAP : STEP_GAP);
      const { x, y } = hasStoredPosition(step)
        ? step.position
        : { x: centerX - NODE_WIDTH / 2, y: top };
      const canvasNode = { step, x, y, width: NODE_WIDTH, height: NODE_HEIGHT, ports: [] };
      this.nodes.push(canvasNode);
      if (openEdge) {
        this.closeEdge(openEdge, step.id, [{ x: x + NODE_WIDTH / 2, y }]);
      }
      openEdge = { point: getPointAfter(step.id), start: this.placeBlocks(node, canvasNode) };
      centerX = x + NODE_WIDTH / 2;
    }
    return openEdge;
  }

  private getColumns(node: StepNode): Column[] {
    const cachedColumns = this.columnsByNode.get(node);
    if (cachedColumns) {
      return cachedColumns;
    }
    const columns: Column[] = listVisibleOutlets(node, this.registry).map((outlet) => ({
      branch: outlet,
      width:
        this.measureSequence(node.blocks[outlet] ?? []) + (outlet === 'loop' ? 2 * LOOP_MARGIN : 0),
    }));
    if (columns.length === 1 && isErrorBlock(node.step, columns[0]!.branch, this.registry)) {
      columns.unshift({ branch: 'none', width: LANE_WIDTH });
    }
    this.columnsByNode.set(node, columns);
    return columns;
  }

  /** Adds the ports and blocks of a step, and returns the point where its sequence continues. */
  private placeBlocks(node: StepNode, canvasNode: CanvasNode): Point {
    const { step } = node;
    const columns = this.getColumns(node);
    const bottom = { x: canvasNode.x + NODE_WIDTH / 2, y: canvasNode.y + NODE_HEIGHT };
    if (columns.length === 0) {
      canvasNode.ports.push({ x: bottom.x, y: bottom.y, point: getPointAfter(step.id) });
      return bottom;
    }
    let left = bottom.x - sumColumnWidths(columns) / 2;
    const placedColumns = columns.map(({ branch, width }, index) => {
      const centerX = left + width / 2;
      left += width + COLUMN_GAP;
      const start = {
        x: bottom.x + (index - (columns.length - 1) / 2) * PORT_SPACING,
        y: bottom.y,
      };
      if (branch === 'none') {
        return { branch, width, centerX, start, exit: null };
      }
      const point = { anchorId: step.id, branch };
      const incoming = { point, start, block: { owner: step, outlet: branch } };
      canvasNode.ports.push({ ...start, point });
      const exit = this.placeSequence(node.blocks[branch] ?? [], centerX, incoming)!;
      return { branch, width, centerX, start, exit };
    });

    const laneTop = bottom.y + BRANCH_GAP;
    const blocksBottom = Math.max(
      laneTop,
      ...placedColumns.map(({ exit }) => exit?.start.y ?? laneTop),
    );
    const join = { x: bottom.x, y: blocksBottom + JOIN_GAP };
    for (const { branch, width, centerX, start, exit } of placedColumns) {
      const lane = [{ x: centerX, y: laneTop }, { x: centerX, y: blocksBottom }, join];
      if (!exit) {
        this.edges.push({
          key: `success:${step.id}`,
          point: null,
          targetId: null,
          waypoints: [start, ...lane],
        });
      } else {
        this.closeEdge(
          exit,
          null,
          exit.block ? lane : [{ x: exit.start.x, y: blocksBottom }, join],
        );
      }
      if (branch === 'loop') {
        const x = bottom.x - sumColumnWidths(columns) / 2;
        const y = canvasNode.y + NODE_HEIGHT / 2;
        this.loopReturns.push({
          ownerId: step.id,
          x,
          y,
          width: Math.max(width / 2, bottom.x - x),
          height: join.y - y,
        });
      }
    }
    this.joins.push({ ...join, ownerId: step.id });
    canvasNode.ports.push({ ...join, point: getPointAfter(step.id) });
    return join;
  }

  private closeEdge(
    { point, start, block }: OpenEdge,
    targetId: string | null,
    path: Point[],
  ): void {
    const key = `${point.branch}:${point.anchorId}`;
    this.edges.push({ key, point, targetId, block, waypoints: [start, ...path] });
  }
}

function measureBounds({ nodes, edges, loopReturns }: LayoutBuilder): Rect {
  const points: Point[] = [
    { x: -START_SIZE.width / 2, y: 0 },
    { x: START_SIZE.width / 2, y: START_SIZE.height },
    ...loopReturns,
  ];
  nodes.forEach(({ x, y }) => points.push({ x, y }, { x: x + NODE_WIDTH, y: y + NODE_HEIGHT }));
  edges.forEach(({ waypoints }) => points.push(...waypoints));
  return getBoundingRect(points);
}

/** A step without a stored position goes below its predecessor. The start is centred on x = 0. */
export function layOutCanvas(tree: StepTree, registry: ActionRegistry): CanvasLayout {
  const builder = new LayoutBuilder(registry);
  const start = { x: 0, y: START_SIZE.height };
  builder.placeSequence(tree.sequence, 0, { point: START_POINT, start });
  let right = builder.measureSequence(tree.sequence) / 2;
  for (const sequence of tree.detachedSequences) {
    const width = builder.measureSequence(sequence);
    builder.placeSequence(sequence, right + DETACHED_GAP + width / 2, null);
    right += DETACHED_GAP + width;
  }
  const { nodes, edges, joins, loopReturns } = builder;
  const bounds = measureBounds(builder);
  return { nodes, edges, joins, loopReturns, startPort: { ...start, point: START_POINT }, bounds };
}

/** Keeps the parts of layout that intersect area. */
export function cullLayout(layout: CanvasLayout, area: Rect): CanvasLayout {
  return {
    ...layout,
    nodes: layout.nodes.filter((node) => doRectsIntersect(node, area)),
    edges: layout.edges.filter(({ waypoints }) =>
      doRectsIntersect(getBoundingRect(waypoints), area),
    ),
    joins: layout.joins.filter((join) => doRectsIntersect({ ...join, width: 0, height: 0 }, area)),
    loopReturns: layout.loopReturns.filter((rect) => doRectsIntersect(rect, area)),
  };
}
