import { groupBy, omit } from 'es-toolkit';
import { runWithTimeout } from '../device/device-waits';
import { translate } from '../i18n/i18n';
import { isSecretName } from '../macro/file-format/secret-patterns';
import { getMacroNameKey } from '../macro/macro';
import type { ValueObject } from '../macro/values/value';
import type { ServerRequest, ServerResponse } from '../platform/server';
import type { CoreServices } from '../runtime/core-services';
import type { ActiveTrigger } from '../triggers/active-triggers';
import type { Firing } from '../triggers/trigger-definition';
import type { TriggersFeature } from '../triggers/triggers-feature';
import { ApiError, buildJsonResponse } from './http-responses';
import { parseInputs, parseWaitMs, parseWebhookBody } from './request-data';
import { ServerRuns, type TrackedRun } from './server-runs';

export const PIN_HEADER = 'x-tapwren-pin';
const WEBHOOK_WAIT_SECONDS = 30;

export interface ApiCall {
  request: ServerRequest;
  /** The decoded `{id}` or `{name}` of the path. */
  parameter: string;
  query: ValueObject;
  /** Adds a line to the recent requests. */
  logRequest(text: string): void;
}

/** The operations of the API, on the macros that a local-server or webhook trigger exposes. */
export class MacroApi {
  private readonly serverRuns: ServerRuns;
  /** By the `requestId` of the trigger data. */
  private readonly webhookResponders = new Map<string, (response: ServerResponse) => void>();

  constructor(
    private readonly core: CoreServices,
    private readonly triggers: TriggersFeature,
  ) {
    this.serverRuns = new ServerRuns(core.runs);
  }

  async listMacros(): Promise<ServerResponse> {
    const [summaries, runTriggers, webhookTriggers] = await Promise.all([
      this.core.macroRepository.listSummaries(),
      this.triggers.listActiveTriggers('localServer'),
      this.triggers.listActiveTriggers('webhook'),
    ]);
    const runnableIds = new Set(runTriggers.map(({ trigger }) => trigger.macroId));
    const webhooksByMacroId = groupBy(webhookTriggers, ({ trigger }) => trigger.macroId);
    const macros = summaries
      .map(({ id, name, icon, color }) => ({
        id,
        name,
        icon,
        color,
        canRun: runnableIds.has(id),
        webhooks: (webhooksByMacroId[id] ?? []).map(({ params }) => params.name),
      }))
      .filter(({ canRun, webhooks }) => canRun || webhooks.length > 0);
    return buildJsonResponse(200, { macros });
  }

  async runMacro(call: ApiCall): Promise<ServerResponse> {
    const { request, parameter, query } = call;
    const active = (await this.triggers.listActiveTriggers('localServer')).find(
      ({ trigger, macroName }) =>
        trigger.macroId === parameter || getMacroNameKey(macroName) === getMacroNameKey(parameter),
    );
    if (!active) {
      throw new ApiError('macroNotFound');
    }
    const waitMs = parseWaitMs(query);
    const inputs = parseInputs(request.body);
    const remoteAddress = request.clientAddress;
    const outcome = await this.fireTrigger(call, active, {
      triggerData: { query, body: inputs, remoteAddress },
      causeDetail: translate('server.cause.request', { address: remoteAddress }),
      inputs,
    });
    return this.waitForRun(outcome, waitMs);
  }

  getRun({ parameter }: ApiCall): ServerResponse {
    return buildJsonResponse(200, this.serverRuns.describeRun(this.serverRuns.getRun(parameter)));
  }

  async stopRun({ parameter, logRequest }: ApiCall): Promise<ServerResponse> {
    const { view, ended } = this.serverRuns.getRun(parameter);
    if (view.endedAt === null) {
      logRequest(translate('server.request.stopped', { name: view.macroName }));
      await Promise.all([this.core.runs.stopRun(view.id), ended]);
    }
    return buildJsonResponse(200, view);
  }

  /** Fires every trigger of that name. The first "Respond to webhook" step among them answers. */
  async callWebhook(call: ApiCall): Promise<ServerResponse> {
    const activeTriggers = (await this.triggers.listActiveTriggers('webhook')).filter(
      ({ params }) => params.name === call.parameter,
    );
    if (activeTriggers.length === 0) {
      throw new ApiError('webhookNotFound');
    }
    const respondingIndex = await this.findRespondingIndex(activeTriggers);
    const waitMs = parseWaitMs(call.query, respondingIndex < 0 ? 0 : WEBHOOK_WAIT_SECONDS);
    const requestId = this.core.createId();
    const firing = buildWebhookFiring(call, requestId);
    const macroResponse = new Promise<ServerResponse>((resolve) =>
      this.webhookResponders.set(requestId, resolve),
    );
    try {
      const outcomes = await Promise.all(
        activeTriggers.map((active) => this.fireTrigger(call, active, firing)),
      );
      const outcome =
        outcomes[respondingIndex] ??
        outcomes.find((candidate) => !(candidate instanceof ApiError)) ??
        outcomes[0]!;
      return await this.waitForRun(outcome, waitMs, macroResponse);
    } finally {
      this.webhookResponders.delete(requestId);
    }
  }

  /** Returns false when the request has been answered or no longer waits. */
  respondToWebhook(requestId: string, response: ServerResponse): boolean {
    this.webhookResponders.get(requestId)?.(response);
    return this.webhookResponders.delete(requestId);
  }

  private async findRespondingIndex(activeTriggers: ActiveTrigger[]): Promise<number> {
    const macros = await Promise.all(
      activeTriggers.map(({ trigger }) => this.core.macroRepository.findMacro(trigger.macroId)),
    );
    return macros.findIndex((macro) =>
      macro?.graph.steps.some((step) => step.actionType === 'respondToWebhook' && !step.disabled),
    );
  }

  private async fireTrigger(
    { logRequest }: ApiCall,
    { trigger, macroName }: ActiveTrigger,
    firing: Firing,
  ): Promise<FiringResult> {
    const outcome = await this.triggers.fireTrigger(trigger.id, firing);
    if (outcome.status === 'started') {
      logRequest(translate('server.request.started', { name: macroName }));
      this.serverRuns.trackRun(outcome.handle, trigger.macroId, macroName);
      return this.serverRuns.getRun(outcome.handle.runId);
    }
    if (outcome.status === 'deferred') {
      logRequest(translate('server.request.deferred', { name: macroName }));
      return outcome;
    }
    return outcome.status === 'dropped'
      ? new ApiError('tooManyRuns', outcome.message, { 'retry-after': '1' })
      : new ApiError('skipped', outcome.message);
  }

  /** Answers 200 for a run that has ended within waitMs, and else 202. */
  private async waitForRun(
    outcome: FiringResult,
    waitMs: number,
    macroResponse?: Promise<ServerResponse>,
  ): Promise<ServerResponse> {
    if (outcome instanceof ApiError) {
      throw outcome;
    }
    if (!('view' in outcome)) {
      return buildJsonResponse(202, outcome);
    }
    if (waitMs > 0) {
      const response = await runWithTimeout(
        this.core.platform.clock,
        new AbortController().signal,
        waitMs,
        () => Promise.race([macroResponse ?? outcome.ended, outcome.ended]),
      );
      if (response) {
        return response;
      }
    }
    const view = this.serverRuns.describeRun(outcome);
    // A webhook's caller reads only the status, and would take 200 for the macro's own answer.
    const endedStatus = macroResponse && view.status === 'failed' ? 500 : 200;
    return buildJsonResponse(view.endedAt === null ? 202 : endedStatus, view);
  }
}

type FiringResult = TrackedRun | { status: 'deferred'; message: string } | ApiError;

function buildWebhookFiring(
  { request, parameter: name, query }: ApiCall,
  requestId: string,
): Firing {
  const { method, clientAddress: remoteAddress } = request;
  const headers: Record<string, string> = omit(request.headers, [PIN_HEADER]);
  return {
    triggerData: {
      name,
      method,
      query,
      headers,
      body: parseWebhookBody(request),
      remoteAddress,
      requestId,
    },
    causeDetail: translate('server.cause.webhook', { name, address: remoteAddress }),
    secrets: Object.entries(headers).flatMap(([header, value]) =>
      isSecretName(header) ? [value] : [],
    ),
  };
}
