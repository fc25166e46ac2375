import type { ReactNode, Ref } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

interface LocalWebViewProps extends Pick<WebViewProps, 'onMessage'> {
  /** A `file:` URI. */
  uri: string;
  label: string;
  onError: () => void;
  ref?: Ref<WebView<object>>;
}

/** Shows one local file and refuses to navigate, because a WebView's requests are not pinned. */
export function LocalWebView({ uri, label, onError, ...props }: LocalWebViewProps): ReactNode {
  return (
    <WebView<object>
      {...props}
      accessibilityLabel={label}
      source={{ uri }}
      // A URL outside this list would be handed to the system's browser instead of the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
      allowFileAccess
      allowingReadAccessToURL={uri}
      allowsLinkPreview={false}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
