import { omit } from 'es-toolkit';
import { translate } from '../i18n/i18n';
import { getErrorMessage, UserError } from '../i18n/user-error';
import { parseUrl } from '../network/url';
import { getFields, type Credentials } from './connector';
import type { Connector, FieldOptions } from './connector-schema';
import { HOST_PATTERN } from './requests/address';
import { listPlaceholderNames } from './requests/template';

export interface ParsedForm {
  credentials: Credentials;
  /** Messages by field name. */
  errors: Record<string, string>;
}

/** A service account replaces the OAuth client. */
export function getFormFields(
  connector: Connector,
  usesServiceAccount: boolean,
): Record<string, FieldOptions> {
  return omit(getFields(connector), usesServiceAccount ? ['clientId', 'clientSecret'] : []);
}

function parseField(type: FieldOptions['type'], text: string): string {
  if (type === 'url') {
    const url = parseUrl(text);
    return url.origin + url.pathname.replace(/\/+$/, '');
  }
  if (type === 'host') {
    const host = text.replace(/^https?:\/\/|\/+$/gi, '');
    if (!HOST_PATTERN.test(host)) {
      throw new UserError('integrations.error.invalidHost');
    }
    return host;
  }
  return text;
}

/** An empty secret keeps its saved value, unless the form now names another server. */
export function parseConnectionForm(
  connector: Connector,
  fields: Record<string, FieldOptions>,
  input: Credentials,
  savedCredentials: Credentials = {},
): ParsedForm {
  const form: ParsedForm = { credentials: {}, errors: {} };
  for (const [name, field] of Object.entries(fields)) {
    const text = input[name]?.trim() || (field.default ?? '');
    try {
      form.credentials[name] = text && parseField(field.type, text);
    } catch (error) {
      form.errors[name] = getErrorMessage(error);
    }
  }
  const isSameServer = listPlaceholderNames(connector.baseUrl).every(
    (name) => fields[name]?.type === 'secret' || form.credentials[name] === savedCredentials[name],
  );
  for (const [name, field] of Object.entries(fields)) {
    if (field.type === 'secret' && isSameServer) {
      form.credentials[name] ||= savedCredentials[name] ?? '';
    }
    if (form.credentials[name] === '' && !field.isOptional) {
      form.errors[name] = translate('error.required');
    }
  }
  return form;
}
