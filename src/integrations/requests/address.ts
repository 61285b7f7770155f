import { UserError } from '../../i18n/user-error';
import { createValueError } from '../../macro/values/conversion';
import { encodeUrlComponent, parseUrl, resolveUrl } from '../../network/url';
import { getLabel } from '../connector-texts';
import { listPlaceholderNames, renderText, type TemplateScope } from './template';

export const HOST_PATTERN = /^[\w.-]+(:\d+)?$/;
const ADDRESS_PATTERN =
  /^(\{[^{}]+\}|https?:\/\/(?:\{[^{}]+\}|[^/?{])+)?((?:\{[^{}]+\}|[^?])*)(.*)$/;

function encodeHostPart(text: string): string {
  if (!HOST_PATTERN.test(text)) {
    throw createValueError('network.error.variableInHost', text);
  }
  return text;
}

function encodePathPart(text: string, { filters }: { filters: string[] }): string {
  const segments = filters.includes('path') ? text.split('/') : [text];
  // An empty id, like a dot segment, would address the parent resource.
  if (
    segments.some((segment) => /^\.+$/.test(segment)) ||
    (text === '' && !filters.includes('path'))
  ) {
    throw createValueError('integrations.error.invalidId', text);
  }
  // Both characters are valid in a path, and Telegram's token must keep its colon.
  return segments
    .map((segment) => encodeUrlComponent(segment).replaceAll('%3A', ':').replaceAll('%40', '@'))
    .join('/');
}

/** A leading placeholder supplies an origin. No later value can leave its own component. */
export function renderAddress(template: string, scope: TemplateScope): string {
  const [, origin = '', path = '', query = ''] = ADDRESS_PATTERN.exec(template) ?? [];
  const missingName = listPlaceholderNames(template).find(
    (name) => scope.values[name] === undefined,
  );
  if (missingName) {
    throw new UserError('integrations.error.missingValue', { label: getLabel(missingName, {}) });
  }
  return [
    renderText(origin, scope, origin.startsWith('{') ? undefined : encodeHostPart),
    renderText(path, scope, encodePathPart),
    renderText(query, scope, encodeUrlComponent),
  ].join('');
}

/**
 * Returns the address of target, and whether it belongs to the connected service. baseUrl is
 * rendered from connectionScope alone, so that no step parameter can choose the host.
 */
export function resolveTarget(
  baseUrlTemplate: string,
  target: string,
  connectionScope: TemplateScope,
  scope: TemplateScope,
): { url: string; isOwnHost: boolean } {
  const origin = ADDRESS_PATTERN.exec(target)?.[1];
  if (!origin) {
    const path = target === '.' ? '' : renderAddress(target, scope);
    return { url: renderAddress(baseUrlTemplate, connectionScope) + path, isOwnHost: true };
  }
  const isConnectionOrigin = listPlaceholderNames(origin).every(
    (name) => name in connectionScope.values && scope.values[name] === connectionScope.values[name],
  );
  if (isConnectionOrigin) {
    return { url: renderAddress(target, scope), isOwnHost: true };
  }
  const baseUrl = renderAddress(baseUrlTemplate, connectionScope);
  const url = resolveUrl(renderAddress(target, scope), baseUrl);
  return { url, isOwnHost: parseUrl(url).origin === parseUrl(baseUrl).origin };
}
