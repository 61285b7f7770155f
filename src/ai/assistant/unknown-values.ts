import { hasTemplate } from '../../engine/expressions/template';
import type { Value } from '../../macro/values/value';

/** In these kinds a nested null is data. */
const DATA_KINDS = ['json', 'httpBody', 'value', 'list', 'table'];
/** Kinds that describe the user's own screen, places or credentials. */
const PERSONAL_KINDS = ['point', 'region', 'place', 'coordinates', 'secret', 'templateImage'];
const HOST_PATTERN = /https?:\/\/([\w.-]+)/gi;
const EMAIL_PATTERN = /[\w.+-]{1,64}@[\w-]+\.[\w.-]*\w/g;
const PHONE_NUMBER_PATTERN = /^\+?[\d ()-]{7,}$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
/** The digits that a number keeps with and without its country code. */
const SUBSCRIBER_DIGIT_COUNT = 7;

function listLeaves(value: Value): Value[] {
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listLeaves)
    : [value];
}

/** `m.youtube.com` follows from "YouTube". An IP address must be given in full. */
function isHostMentioned(host: string, description: string): boolean {
  const siteName = /^[\d.]+$/.test(host) ? undefined : host.split('.').at(-2);
  return description.includes(siteName && siteName.length > 3 ? siteName : host);
}

function hasInventedAddress(text: string, description: string): boolean {
  const removeNonDigits = (source: string): string => source.replace(/\D/g, '');
  if (PHONE_NUMBER_PATTERN.test(text) && !DATE_PATTERN.test(text)) {
    return !removeNonDigits(description).includes(
      removeNonDigits(text).slice(-SUBSCRIBER_DIGIT_COUNT),
    );
  }
  return (
    [...text.matchAll(HOST_PATTERN)].some(([, host]) => !isHostMentioned(host!, description)) ||
    (text.match(EMAIL_PATTERN) ?? []).some((email) => !description.includes(email))
  );
}

/**
 * True when the model marked value as unknown, or when value holds an address, phone number,
 * position or credential that the user's description does not.
 */
export function isUnknownValue(kind: string, value: Value, description: string): boolean {
  const leaves = listLeaves(value);
  if (value === null || (leaves.includes(null) && !DATA_KINDS.includes(kind))) {
    return true;
  }
  const lowercaseDescription = description.toLowerCase();
  return leaves.some((leaf) => {
    const text = String(leaf).toLowerCase();
    if (PERSONAL_KINDS.includes(kind)) {
      return !hasTemplate(leaf) && !lowercaseDescription.includes(text);
    }
    return typeof leaf === 'string' && hasInventedAddress(text, lowercaseDescription);
  });
}
