import { View } from 'react-native';

const fill = { flex: 1 };
const frame = { flex: 1, width: '100%', border: 0 };

export function WebPage({ uri, html, title, style, onLoad }) {
  return (
    <View style={[fill, style]}>
      <iframe
        src={uri}
        srcDoc={html}
        title={title}
        sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
        style={frame}
        onLoad={onLoad}
      />
    </View>
  );
}
