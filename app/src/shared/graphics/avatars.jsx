import { View } from 'react-native';
import { styleFor, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

const disc = styleFor((size, backgroundColor) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor,
}));
const lettering = styleFor(size => ({ fontSize: size * 0.36, lineHeight: size / 2 }));

export function Circle({ size, color, children }) {
  return (
    <View aria-hidden style={disc(size, color)}>
      {children}
    </View>
  );
}

export function Letters({ size, tone, children }) {
  return (
    <Text weight="semibold" tone={tone} allowFontScaling={false} style={lettering(size)}>
      {children}
    </Text>
  );
}

export function IconCircle({ icon, tone, fill = 'panel', size = 36 }) {
  const { colors } = useTheme();
  return (
    <Circle size={size} color={colors[fill]}>
      <Icon name={icon} tone={tone} size={Math.round(size / 4) * 2} />
    </Circle>
  );
}

/** A person's initials, from their name or e-mail address. */
export function initialsOf(name) {
  const words = (name ?? '')
    .split('@')[0]
    .split(/[\s._-]+/)
    .filter(Boolean);
  return [words[0], words.slice(1).pop()]
    .map(word => [...(word ?? '')][0])
    .join('')
    .toUpperCase();
}

export function PersonAvatar({ name, size = 34 }) {
  const { colors } = useTheme();
  return (
    <Circle size={size} color={colors.field}>
      <Letters size={size}>{initialsOf(name)}</Letters>
    </Circle>
  );
}
