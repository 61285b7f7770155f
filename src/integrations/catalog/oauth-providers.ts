import type { OAuthSettings } from '../connector-schema';

export const GOOGLE_CREDENTIALS_URL = 'https://console.cloud.google.com/apis/credentials';
export const MICROSOFT_CREDENTIALS_URL =
  'https://entra.microsoft.com/#view/Microsoft_AAD_RegisteredApps/ApplicationsListBlade';

/** scopeName is the last part of the scope's address, such as `spreadsheets`. */
export function defineGoogleAuth(scopeName: string): OAuthSettings {
  return {
    type: 'oauth2',
    authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    scope: `https://www.googleapis.com/auth/${scopeName}`,
    authorizeQuery: { access_type: 'offline', prompt: 'consent' },
    clientSecret: 'required',
    usesSystemBrowser: true,
    guide: 'google',
  };
}

/** scope holds space-separated Microsoft Graph permissions. */
export function defineMicrosoftAuth(scope: string): OAuthSettings {
  return {
    type: 'oauth2',
    authorizeUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
    tokenUrl: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
    scope: `offline_access ${scope}`,
    clientSecret: 'none',
    guide: 'microsoft',
  };
}
