import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../shared';
import { space } from '../../theme';

/** A button that shows only when the Tab key reaches it. */
export function SkipLink(props) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Button
      size="medium"
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[styles.link, !isFocused && styles.unseen]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  link: { position: 'absolute', top: space.sm, left: space.sm, zIndex: 1 },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
