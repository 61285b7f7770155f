import { URLSearchParams } from 'whatwg-url-minimum';
import { validateVariableName } from '../engine/variables/variable-store';
import { parseJson } from '../formats/json';
import { translate } from '../i18n/i18n';
import { getErrorMessage } from '../i18n/user-error';
import {
  getField,
  isValueObject,
  setField,
  type Value,
  type ValueObject,
} from '../macro/values/value';
import { measureValue } from '../macro/values/value-copy';
import type { ServerRequest } from '../platform/server';
import { ApiError } from './http-responses';

export const MAX_WAIT_SECONDS = 60;

/** Parses a query or a form body. A repeated name gives a list. */
export function parseFormFields(text: string): ValueObject {
  const fields: ValueObject = {};
  for (const [name, value] of new URLSearchParams(text)) {
    const previous = getField(fields, name);
    if (Array.isArray(previous)) {
      previous.push(value);
    } else {
      setField(fields, name, previous === undefined ? value : [previous, value]);
    }
  }
  return fields;
}

function parseJsonBody(body: string): Value {
  try {
    // parseJson keeps long ids exact but repairs bad syntax, so JSON.parse validates first.
    measureValue(JSON.parse(body) as Value);
    return parseJson(body);
  } catch {
    throw new ApiError('invalidRequest', translate('server.api.invalidJson'));
  }
}

/** Parses by Content-Type: JSON, a URL-encoded form, or else text. */
export function parseWebhookBody({ headers, body }: ServerRequest): Value {
  const mediaType = (headers['content-type'] ?? '').split(';')[0]!.trim().toLowerCase();
  if (/[/+]json$/.test(mediaType) && body.trim() !== '') {
    return parseJsonBody(body);
  }
  return mediaType === 'application/x-www-form-urlencoded' ? parseFormFields(body) : body;
}

/** The body of a run request is empty or a JSON object of variables. */
export function parseInputs(body: string): ValueObject {
  const inputs = body.trim() === '' ? {} : parseJsonBody(body);
  if (!isValueObject(inputs)) {
    throw new ApiError('invalidRequest', translate('server.api.inputsNotObject'));
  }
  for (const name of Object.keys(inputs)) {
    try {
      validateVariableName(name);
    } catch (error) {
      const reason = getErrorMessage(error);
      throw new ApiError('invalidRequest', translate('server.api.invalidInput', { name, reason }));
    }
  }
  return inputs;
}

/** Reads `wait` from the query, in seconds. */
export function parseWaitMs(query: ValueObject, defaultSeconds = 0): number {
  const seconds = Number(query.wait ?? defaultSeconds);
  if (!(seconds >= 0 && seconds <= MAX_WAIT_SECONDS)) {
    throw new ApiError(
      'invalidRequest',
      translate('server.api.invalidWait', { limit: MAX_WAIT_SECONDS }),
    );
  }
  return seconds * 1000;
}
