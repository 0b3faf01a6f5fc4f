import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../theme';
import { Row } from '../basics/layout';
import { Text } from '../basics/Text';
import { IconCircle } from '../graphics/avatars';
import { Tappable } from './Tappable';

export function Shortcut({ icon, title, disabled, ...rest }) {
  const hasLargeText = useHasLargeText();
  return (
    <Tappable
      disabled={disabled}
      style={[styles.shortcut, hasLargeText && styles.roomy, disabled && styles.disabled]}
      {...rest}
    >
      <IconCircle icon={icon} size={44} />
      <Text variant="small" weight="medium" align="center">
        {title}
      </Text>
    </Tappable>
  );
}

export function ShortcutRow({ children }) {
  return (
    <Row gap={0} align="flex-start" justify="space-around" wrap style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 12, marginHorizontal: -8 },
  shortcut: { minWidth: 44, alignItems: 'center', gap: 6 },
  roomy: { minWidth: 80, paddingHorizontal: 6 },
  disabled: { opacity: 0.35 },
});
