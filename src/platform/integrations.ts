import type { ComponentType } from 'react';

export interface SignInViewProps {
  url: string;
  /** The view loads no address that starts with this, and reports it instead. */
  redirectUri: string;
  onRedirect(url: string): void;
  onError(description: string): void;
}

export interface BrowserSignInRequest {
  url: string;
  /** The loopback port of the redirect address. */
  port: number;
  /** What the browser shows after the redirect. */
  pageText: string;
}

export interface SignIn {
  /** A provider's sign-in page. It keeps no cookies. */
  View: ComponentType<SignInViewProps>;
  /** Opens url in the system browser and resolves to the redirect's address. Rejects with REDIRECT_PORT_IN_USE. */
  authorizeInBrowser(request: BrowserSignInRequest, signal: AbortSignal): Promise<string>;
  /** RSASSA-PKCS1-v1_5 with SHA-256. The PKCS #8 key and the result are Base64. Rejects with INVALID_RSA_KEY. */
  signRs256(privateKey: string, text: string): Promise<string>;
}

export interface IntegrationsPlatform {
  signIn: SignIn;
}
