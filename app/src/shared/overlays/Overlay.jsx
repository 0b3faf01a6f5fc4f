import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKit } from '../kitContext';
import { OverlayBody } from './OverlayBody';
import { useLayers } from './overlayStack';

// The second half of a double tap lands on the backdrop of what the first half opened.
const DOUBLE_TAP_MS = 500;

/** Shows a body in `Frame`. A modal lies above the lock screen, so none shows while the app is locked. */
export function Overlay({ Frame, visible = true, ...body }) {
  const { isLocked } = useKit();
  return visible && !isLocked ? <OpenOverlay Frame={Frame} body={body} /> : null;
}

function OpenOverlay({ Frame, body }) {
  const layers = useLayers(body);
  const top = layers.at(-1);

  const [settledId, setSettledId] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(top?.id), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [top?.id]);

  if (!top) return null;
  return (
    <Frame {...top.body} closesOnBackdrop={settledId === top.id}>
      {layers.map(layer => (
        <View key={layer.id} style={[layer.body.tall ? styles.fill : styles.fit, layer !== top && styles.covered]}>
          <OverlayBody {...layer.body} />
        </View>
      ))}
    </Frame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, fit: { flexShrink: 1 }, covered: { display: 'none' } });
