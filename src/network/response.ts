import { parseJson } from '../formats/json';
import { UserError } from '../i18n/user-error';
import { getField, setField, type Value, type ValueObject } from '../macro/values/value';
import { truncateText } from '../macro/values/value-preview';
import { findHeader } from './headers';
import type { ClientResponse } from './http-client';
import { parseUrl } from './url';

/** The parsed body when the server declares valid JSON, otherwise its text. */
export function readResponseBody({ headers, bodyText }: ClientResponse): Value {
  try {
    return /[/+]json\b/i.test(findHeader(headers, 'content-type') ?? '')
      ? parseJson(bodyText)
      : bodyText;
  } catch {
    return bodyText;
  }
}

/** The response as a macro sees it. Set-Cookie is left out, so that no session reaches the log. */
export function convertResponseToValue(response: ClientResponse): ValueObject {
  const headers: ValueObject = {};
  for (const [name, value] of response.headers.filter(
    ([headerName]) => headerName !== 'set-cookie',
  )) {
    const earlierValue = getField(headers, name);
    setField(
      headers,
      name,
      earlierValue === undefined ? value : `${String(earlierValue)}, ${value}`,
    );
  }
  return { statusCode: response.statusCode, headers, body: readResponseBody(response) };
}

/** Fails for a status of 400 or above. The else block reads the response as `error.response`. */
export function assertSuccess(response: ClientResponse): void {
  const { statusCode, bodyText, url } = response;
  if (statusCode >= 400) {
    const excerpt = bodyText.trimStart().startsWith('<') ? '' : truncateText(bodyText.trim(), 300);
    const values = { host: parseUrl(url).host, statusCode, excerpt };
    throw new UserError(excerpt ? 'network.error.statusWithBody' : 'network.error.status', values, {
      response: convertResponseToValue(response),
    });
  }
}
