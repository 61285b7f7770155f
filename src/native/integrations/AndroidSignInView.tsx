import type { JSX } from 'react';
import { WebView } from 'react-native-webview';
import type { SignInViewProps } from '../../platform/integrations';

export function AndroidSignInView({
  url,
  redirectUri,
  onRedirect,
  onError,
}: SignInViewProps): JSX.Element {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={(request) => {
        const isRedirect = request.url.startsWith(redirectUri);
        if (isRedirect) {
          onRedirect(request.url);
        }
        return !isRedirect;
      }}
      // Android does not ask before it follows the redirect of a posted form. That load then fails.
      onError={({ nativeEvent }) =>
        nativeEvent.url.startsWith(redirectUri)
          ? onRedirect(nativeEvent.url)
          : onError(nativeEvent.description)
      }
    />
  );
}
