import { UserError } from '../i18n/user-error';
import type { IntentRequest } from '../platform/automation';
import { OWN_PACKAGE_NAME } from '../shell/package-manager';

/** The only activity of the app that other apps may start. */
const EXPORTED_ACTIVITY_NAME = `${OWN_PACKAGE_NAME}.MainActivity`;

function targetsPrivateComponent({ target, packageName, className }: IntentRequest): boolean {
  // Without a className, only an activity with an intent filter can match.
  const isExported = target === 'activity' && (!className || className === EXPORTED_ACTIVITY_NAME);
  return packageName === OWN_PACKAGE_NAME && !isExported;
}

function isOwnProviderUri(uri: string): boolean {
  const encodedAuthority = /^content:\/\/([^/?#]*)/i.exec(uri)?.[1] ?? '';
  // Android decodes the authority and ignores a user id before it, as in content://0@authority.
  const authority = encodedAuthority.replace(/%([\da-f]{2})/gi, (_escape, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return authority.includes(`${OWN_PACKAGE_NAME}.`);
}

function listUris({ data = '', extras = [] }: IntentRequest): string[] {
  return [data, ...extras.flatMap((extra) => (extra.type === 'uri' ? extra.value : []))];
}

/**
 * Android checks neither `exported` nor a permission within one app, so a macro could forge a
 * trigger or a notification tap. It also grants a URI in EXTRA_STREAM or EXTRA_OUTPUT without a
 * grant flag, so a macro could hand out the app's private files.
 */
export function assertIntentAllowed(request: IntentRequest): void {
  if (targetsPrivateComponent(request) || listUris(request).some(isOwnProviderUri)) {
    throw new UserError('device.error.privateIntentTarget');
  }
}
