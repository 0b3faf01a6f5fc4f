import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { fonts, styleFor, typeScale, useTheme } from '../../theme';

const InsideText = createContext(false);

const lookOf = styleFor((color, fontFamily, textAlign) => ({
  ...(color && { color }),
  ...(fontFamily && { fontFamily }),
  ...(textAlign && { textAlign }),
}));

/** `tone` names a theme colour. Text inside other text inherits whatever it does not set. */
export function Text({ variant, weight, tone, align, numeric, heading, grow, style, children, ...rest }) {
  const { colors } = useTheme();
  const isNested = useContext(InsideText);
  const hasElements = typeof children === 'object';
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading === true ? 2 : heading })}
      style={[
        (variant || !isNested) && styles[variant ?? 'body'],
        lookOf(colors[tone ?? (isNested ? undefined : 'text')], fonts[weight], align),
        numeric && styles.numeric,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {hasElements ? <InsideText value>{children}</InsideText> : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  numeric: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
});
