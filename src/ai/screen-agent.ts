import type { AppControl } from '../automation/app-control';
import type { Screen } from '../automation/screen';
import { Scroller } from '../automation/scrolling';
import { createPress } from '../automation/strokes';
import { enterText, focusField, submitField } from '../automation/text-entry';
import { findNodeAtPoint, getNodeLabel, getTapPoint } from '../automation/ui-tree';
import { translate } from '../i18n/i18n';
import { UserError } from '../i18n/user-error';
import type { AppDetails, UiNode, UiTree } from '../platform/automation';
import type { AiClient } from './ai-client';
import { defineObjectSchema } from './portable-schema';
import { formatData, joinInstructions } from './prompt-data';
import { describeElements, findSameNode, listElements } from './screen-elements';

const SETTLE_MS = 700;
const LONG_PRESS_MS = 800;
const LAUNCH_TIMEOUT_SECONDS = 5;

/** All that the agent can do. The schema refuses anything else. */
const AGENT_ACTIONS = [
  'tap',
  'longPress',
  'type',
  'submit',
  'scrollDown',
  'scrollUp',
  'back',
  'openApp',
  'wait',
  'finish',
  'giveUp',
] as const;

const DECISION_SCHEMA = defineObjectSchema({
  reason: { type: 'string', description: 'One short sentence, in the language of the goal' },
  action: { type: 'string', enum: [...AGENT_ACTIONS] },
  element: { type: 'integer', description: 'For tap, longPress, type and submit. Otherwise 0' },
  text: { type: 'string', description: 'The text to type, the app to open, or the final result' },
});

interface Decision {
  reason: string;
  action: (typeof AGENT_ACTIONS)[number];
  element: number;
  text: string;
}

export interface AgentTask {
  goal: string;
  /** At least one. The agent starts in the first, unless another of them is in front. */
  allowedApps: AppDetails[];
  maxStepCount: number;
}

export type AgentResult = { result: string; stepCount: number };

/** Reads the screen, lets the model choose one screen action, performs it, and repeats. */
export class ScreenAgent {
  private readonly packageNames: string[];
  private readonly history: string[] = [];

  constructor(
    private readonly task: AgentTask,
    private readonly client: AiClient,
    private readonly screen: Screen,
    private readonly apps: AppControl,
  ) {
    this.packageNames = task.allowedApps.map(({ packageName }) => packageName);
  }

  async pursueGoal(): Promise<AgentResult> {
    const { screen, task } = this;
    await screen.acquire({ needsShell: true, ignoresApp: true });
    if (!this.packageNames.includes((await screen.readTree()).packageName)) {
      await this.openApp(task.allowedApps[0]!);
    }
    for (let stepNumber = 1; stepNumber <= task.maxStepCount; stepNumber++) {
      const tree = await this.readAllowedTree();
      const nodes = listElements(tree, this.packageNames);
      const decision = await this.requestDecision(tree, nodes);
      const node = nodes[decision.element - 1];
      this.recordDecision(stepNumber, decision, node);
      if (decision.action === 'finish') {
        return { result: decision.text || decision.reason, stepCount: stepNumber };
      }
      if (decision.action === 'giveUp') {
        throw new UserError('ai.error.agentGaveUp', { reason: decision.reason });
      }
      if (!(await this.performDecision(decision, node))) {
        this.recordLine(translate('ai.log.skipped'));
      }
      await screen.clock.sleep(SETTLE_MS);
    }
    throw new UserError('ai.error.agentStepLimit', { limit: task.maxStepCount });
  }

  private async readAllowedTree(): Promise<UiTree> {
    const tree = await this.screen.readTree();
    if (!this.packageNames.includes(tree.packageName)) {
      const app = await this.apps.findApp(tree.packageName);
      throw new UserError('ai.error.agentLeftApps', { app: app?.label ?? tree.packageName });
    }
    return tree;
  }

  private requestDecision(tree: UiTree, nodes: UiNode[]): Promise<Decision> {
    const { goal, allowedApps } = this.task;
    const instructions = joinInstructions(
      'You operate an Android phone, one action at a time. Choose the next action towards the goal.',
      'Choose finish when the goal is reached, and giveUp when it cannot be reached.',
      `Stay within these apps: ${allowedApps.map(({ label }) => label).join(', ')}.`,
      `Goal: ${goal}`,
    );
    const data = {
      app: tree.packageName,
      history: this.history,
      elements: describeElements(nodes),
    };
    return this.client.complete<Decision>(formatData(data), DECISION_SCHEMA, { instructions });
  }

  private recordDecision(stepNumber: number, decision: Decision, node: UiNode | undefined): void {
    const target = (node && getNodeLabel(node)) || `#${decision.element}`;
    const action = translate(`ai.agent.${decision.action}`, { target, text: decision.text });
    this.recordLine(translate('ai.log.decision', { stepNumber, action, reason: decision.reason }));
  }

  private recordLine(line: string): void {
    this.history.push(line);
    this.screen.log.addMessage(line);
  }

  /** Returns false when the decision's target is absent or not allowed. */
  private async performDecision(decision: Decision, node: UiNode | undefined): Promise<boolean> {
    const tree = await this.readAllowedTree();
    switch (decision.action) {
      case 'wait':
        return true;
      case 'back':
        await this.screen.performGlobalAction('back');
        return true;
      case 'scrollDown':
      case 'scrollUp': {
        const scroller = await Scroller.create(this.screen, undefined, 0);
        await scroller.scroll(decision.action === 'scrollDown' ? 'down' : 'up');
        return true;
      }
      case 'openApp': {
        const app = this.task.allowedApps.find(({ label, packageName }) =>
          [label.toLowerCase(), packageName].includes(decision.text.toLowerCase()),
        );
        await (app && this.openApp(app));
        return app !== undefined;
      }
      default: {
        const currentNode = node && findSameNode(listElements(tree, this.packageNames), node);
        return currentNode !== undefined && this.operateElement(decision, tree, currentNode);
      }
    }
  }

  private async operateElement(decision: Decision, tree: UiTree, node: UiNode): Promise<boolean> {
    const { screen } = this;
    const element = { tree, node, tapPoint: getTapPoint(tree, node) };
    // A touch would land in a window that covers the element, such as a permission dialog.
    if (findNodeAtPoint(tree, element.tapPoint)?.windowIndex !== node.windowIndex) {
      return false;
    }
    if (decision.action === 'tap' || decision.action === 'longPress') {
      const durationMs = decision.action === 'longPress' ? LONG_PRESS_MS : undefined;
      await screen.performGesture([createPress(element.tapPoint, durationMs)]);
      return true;
    }
    if (node.isEditable) {
      await (decision.action === 'type'
        ? enterText(screen, element, decision.text, 'replace')
        : submitField(screen, await focusField(screen, element)));
    }
    return node.isEditable;
  }

  private async openApp({ packageName }: AppDetails): Promise<void> {
    await this.apps.launchApp(packageName);
    await this.screen.pollTree(
      (tree) => tree.packageName === packageName || undefined,
      LAUNCH_TIMEOUT_SECONDS,
    );
  }
}
