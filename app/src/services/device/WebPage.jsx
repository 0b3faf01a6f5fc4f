import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';

/** Shows a document, given as `uri` or `html`, with scripts off. Its links open in the phone's browser. */
export function WebPage({ uri, html, title, style, onLoad, onError }) {
  function staysHere({ url }) {
    if (url.split('#')[0] === (uri ?? 'about:blank')) return true;
    Linking.openURL(url);
    return false;
  }
  return (
    <WebView
      source={uri ? { uri } : { html }}
      accessibilityLabel={title}
      containerStyle={style}
      javaScriptEnabled={false}
      onShouldStartLoadWithRequest={staysHere}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
    />
  );
}
