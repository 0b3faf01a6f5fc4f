import { Dot, Row } from './layout';
import { Text } from './Text';

export function Logo({ size = 20 }) {
  const lettering = { fontSize: size, lineHeight: size * 1.3, letterSpacing: size * -0.03 };
  return (
    <Row gap={1} align="baseline">
      <Text weight="bold" allowFontScaling={false} style={lettering}>
        Brolga
      </Text>
      <Dot tone="accent" size={size * 0.3} />
    </Row>
  );
}
