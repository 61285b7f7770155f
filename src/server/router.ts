import { formatDuration } from '../i18n/format';
import { translate } from '../i18n/i18n';
import type { ServerRequest, ServerResponse } from '../platform/server';
import { logWarning } from '../runtime/run-alerts';
import { ApiError, buildErrorResponse } from './http-responses';
import { PIN_HEADER, type ApiCall, type MacroApi } from './macro-api';
import { findPageAsset } from './page/page-assets';
import type { PinGuard } from './pin-guard';
import { parseFormFields } from './request-data';

export interface RouterContext {
  api: MacroApi;
  pinGuard: PinGuard;
  /** The values of the Host header that name this server. */
  ownHosts: string[];
  logRequest(text: string, isRefused: boolean): void;
}

interface Route {
  method: 'GET' | 'POST';
  pattern: RegExp;
  operation: 'listMacros' | 'runMacro' | 'getRun' | 'stopRun' | 'callWebhook';
}

const ROUTES: Route[] = [
  { method: 'GET', pattern: /^\/api\/macros$/, operation: 'listMacros' },
  { method: 'POST', pattern: /^\/api\/macros\/([^/]+)\/run$/, operation: 'runMacro' },
  { method: 'GET', pattern: /^\/api\/runs\/([^/]+)$/, operation: 'getRun' },
  { method: 'POST', pattern: /^\/api\/runs\/([^/]+)\/stop$/, operation: 'stopRun' },
  { method: 'POST', pattern: /^\/api\/webhooks\/([^/]+)$/, operation: 'callWebhook' },
];

/** Host stops DNS rebinding, and Origin stops a request that another site's page sends. */
function checkSite({ headers: { host = '', origin } }: ServerRequest, ownHosts: string[]): void {
  if (!ownHosts.includes(host)) {
    throw new ApiError('foreignHost');
  }
  if (origin !== undefined && origin !== `http://${host}`) {
    throw new ApiError('foreignOrigin');
  }
}

function checkPin({ headers, clientAddress }: ServerRequest, pinGuard: PinGuard): void {
  const candidate = headers[PIN_HEADER];
  if (!candidate) {
    throw new ApiError('missingPin');
  }
  const check = pinGuard.checkPin(clientAddress, candidate);
  if (check.status === 'lockedOut') {
    const seconds = Math.ceil(check.remainingMs / 1000);
    const message = translate('server.api.lockedOut', { duration: formatDuration(seconds * 1000) });
    throw new ApiError('lockedOut', message, { 'retry-after': String(seconds) });
  }
  if (check.status === 'wrong') {
    throw new ApiError('wrongPin');
  }
}

function decodeParameter(parameter = ''): string {
  try {
    return decodeURIComponent(parameter);
  } catch {
    throw new ApiError('invalidRequest');
  }
}

async function dispatchRequest(
  request: ServerRequest,
  context: RouterContext,
): Promise<ServerResponse> {
  checkSite(request, context.ownHosts);
  const path = request.target.split('?', 1)[0]!;
  if (!path.startsWith('/api/')) {
    const asset = ['GET', 'HEAD'].includes(request.method) ? findPageAsset(path) : null;
    return asset ?? buildErrorResponse(new ApiError('notFound'));
  }
  checkPin(request, context.pinGuard);
  const route = ROUTES.find(({ pattern }) => pattern.test(path));
  if (!route) {
    throw new ApiError('notFound');
  }
  if (route.method !== request.method) {
    const message = translate('server.api.methodNotAllowed', { method: route.method });
    throw new ApiError('methodNotAllowed', message, { allow: route.method });
  }
  const call: ApiCall = {
    request,
    parameter: decodeParameter(route.pattern.exec(path)?.[1]),
    query: parseFormFields(request.target.slice(path.length)),
    logRequest: (text) => context.logRequest(text, false),
  };
  return context.api[route.operation](call);
}

/** Answers any request, and never rejects. */
export async function routeRequest(
  request: ServerRequest,
  context: RouterContext,
): Promise<ServerResponse> {
  try {
    return await dispatchRequest(request, context);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      logWarning(error);
    }
    const apiError = error instanceof ApiError ? error : new ApiError('internalError');
    context.logRequest(translate(`server.refusal.${apiError.code}`), true);
    return buildErrorResponse(apiError);
  }
}
