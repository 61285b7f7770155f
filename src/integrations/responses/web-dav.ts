import { convertToText } from '../../macro/values/conversion';
import type { Value, ValueObject } from '../../macro/values/value';
import { readPath } from './response-path';

/** XML has no lists: an element that occurs once is parsed as a single value. */
function listElements(parent: Value, path: string): Value[] {
  return [readPath(parent, path) ?? []].flat();
}

function readSegments(response: Value): string[] {
  return convertToText(readPath(response, 'href.$text') ?? '')
    .split('/')
    .filter(Boolean);
}

function readProperty(response: Value, path: string): Value | undefined {
  return listElements(response, 'propstat')
    .filter((propstat) => convertToText(readPath(propstat, 'status.$text') ?? '').includes(' 200'))
    .map((propstat) => readPath(propstat, `prop.${path}`))
    .find((value) => value !== undefined);
}

/** Converts the response to a PROPFIND of depth 1 (RFC 4918) to the directory's entries. */
export function listWebDavEntries(document: Value): ValueObject[] {
  const responses = listElements(document, 'multistatus.response');
  // The directory itself is among the responses, in no specified position.
  const directoryDepth = Math.min(...responses.map((response) => readSegments(response).length));
  return responses
    .filter((response) => readSegments(response).length > directoryDepth)
    .map((response) => ({
      name: decodeURIComponent(readSegments(response).at(-1)!),
      isDirectory: readProperty(response, 'resourcetype.collection') !== undefined,
      sizeBytes: readProperty(response, 'getcontentlength.$text') ?? null,
      modifiedAt: readProperty(response, 'getlastmodified.$text') ?? null,
    }));
}
