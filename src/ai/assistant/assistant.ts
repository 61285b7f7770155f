import { loadCheckEnvironment } from '../../editor/check-environment';
import { getErrorMessage, UserError } from '../../i18n/user-error';
import { copyMacros } from '../../library/copy-macros';
import type { Macro, Trigger } from '../../macro/macro';
import type { PermissionName } from '../../platform/permissions';
import type { Runtime } from '../../runtime/create-runtime';
import { selectAreRootActionsVisible } from '../../shell/shell-status';
import { listTriggerPermissions, TRIGGER_REGISTRY } from '../../triggers/trigger-registry';
import { InvalidOutputError, type AiClient } from '../ai-client';
import {
  createInstructionsBuilder,
  DRAFT_SCHEMA,
  PLAN_INSTRUCTIONS,
  PLAN_SCHEMA,
  type BuildInstructions,
  type DraftOutput,
  type Plan,
} from './assistant-prompts';
import { countMissingValues, readDraft, type DraftContext, type MacroDraft } from './macro-draft';

export type DraftPhase = 'planning' | 'building' | 'repairing';

export interface DraftRequest {
  client: AiClient;
  /** The description, then each requested change. */
  messages: string[];
  /** The draft that the last message changes. */
  previous?: MacroDraft;
  signal?: AbortSignal;
  onPhase?(phase: DraftPhase): void;
}

interface Attempt {
  draft?: MacroDraft;
  errors: string[];
  flaws: string[];
}

function formatRequest({ messages, previous }: DraftRequest): string {
  return previous
    ? `Request so far: ${messages.slice(0, -1).join('\n')}\nCurrent macro: ${JSON.stringify(previous.output)}\nReturn the whole macro with this change, and keep the rest as it is: ${messages.at(-1)}`
    : messages.join('\n');
}

function formatRepair(prompt: string, { draft, errors, flaws }: Attempt): string {
  const answer = draft ? `Your answer: ${JSON.stringify(draft.output)}\n` : '';
  return `${prompt}\n${answer}Fix these problems and return the whole macro:\n${[...errors, ...flaws].join('\n')}`;
}

export function listDraftTriggerPermissions({ type, config }: Trigger): PermissionName[] {
  return listTriggerPermissions(TRIGGER_REGISTRY.get(type)!, config);
}

/** Turns a description into a macro in two requests, and a third when the result needs repair. */
export class Assistant {
  private buildInstructions: BuildInstructions | undefined;

  constructor(private readonly runtime: Runtime) {}

  async draftMacro(request: DraftRequest): Promise<MacroDraft> {
    const { client, messages, previous, signal, onPhase } = request;
    const description = messages.join('\n');
    onPhase?.('planning');
    const plan = await client.complete<Plan>(description, PLAN_SCHEMA, {
      instructions: PLAN_INSTRUCTIONS,
      signal,
    });
    this.buildInstructions ??= this.indexActions();
    const instructions = this.buildInstructions({ plan, description, previous: previous?.output });
    const environment = await loadCheckEnvironment(this.runtime, []);
    const context = { core: this.runtime, environment, description };
    const prompt = formatRequest(request);

    onPhase?.('building');
    let attempt = await this.requestDraft(request, instructions, prompt, context);
    if (attempt.errors.length + attempt.flaws.length > 0) {
      onPhase?.('repairing');
      const repairPrompt = formatRepair(prompt, attempt);
      const repaired = await this.requestDraft(request, instructions, repairPrompt, context);
      attempt = repaired.errors.length > 0 ? attempt : repaired;
    }
    const { draft, errors } = attempt;
    if (!draft || errors.length > 0) {
      throw new UserError('assistant.error.invalid');
    }
    if (draft.macro.graph.steps.length === 0) {
      throw new UserError('assistant.error.noSteps', { note: draft.output.note });
    }
    return draft;
  }

  /** A macro with missing values stays off, and so does a trigger that lacks a value or a permission. */
  async acceptDraft(draft: MacroDraft): Promise<Macro> {
    const { macroRepository, platform } = this.runtime;
    const takenNames = (await macroRepository.listSummaries()).map(({ name }) => name);
    const { name } = copyMacros([{ ...draft.macro, triggers: [] }], takenNames, this.runtime)[0]!;
    const macro = { ...draft.macro, name, enabled: countMissingValues(draft) === 0 };
    const triggers = await Promise.all(
      draft.triggers.map(async (trigger) => {
        const statuses = await Promise.all(
          listDraftTriggerPermissions(trigger).map((item) => platform.permissions.getStatus(item)),
        );
        const isPermitted = statuses.every((status) => status === 'granted');
        return { ...trigger, enabled: trigger.enabled && isPermitted };
      }),
    );
    await macroRepository.saveMacros([macro], triggers);
    return macro;
  }

  private indexActions(): BuildInstructions {
    const { registry, shell } = this.runtime;
    const hasRoot = selectAreRootActionsVisible(shell.status.getState());
    return createInstructionsBuilder(
      [...registry.values()].filter(({ privilege }) => hasRoot || privilege !== 'root'),
    );
  }

  private async requestDraft(
    { client, signal }: DraftRequest,
    instructions: string,
    prompt: string,
    context: DraftContext,
  ): Promise<Attempt> {
    try {
      const options = { instructions, signal };
      return readDraft(await client.complete<DraftOutput>(prompt, DRAFT_SCHEMA, options), context);
    } catch (error) {
      if (error instanceof InvalidOutputError) {
        return { errors: [getErrorMessage(error)], flaws: [] };
      }
      throw error;
    }
  }
}
