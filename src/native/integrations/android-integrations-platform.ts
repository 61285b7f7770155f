import type { IntegrationsPlatform } from '../../platform/integrations';
import { callCancellable } from '../call-cancellable';
import NativeSignIn from '../specs/NativeSignIn';
import { AndroidSignInView } from './AndroidSignInView';

export function createAndroidIntegrationsPlatform(): IntegrationsPlatform {
  return {
    signIn: {
      View: AndroidSignInView,
      authorizeInBrowser: ({ url, port, pageText }, signal) =>
        callCancellable(
          signal,
          (requestId) => NativeSignIn.authorizeInBrowser(requestId, url, port, pageText),
          (requestId) => NativeSignIn.cancelAuthorization(requestId),
        ),
      signRs256: (privateKey, text) => NativeSignIn.signRs256(privateKey, text),
    },
  };
}
