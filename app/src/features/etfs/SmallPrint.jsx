import { Text } from '../../shared';

export function SmallPrint({ children, ...text }) {
  return (
    <Text variant="caption" tone="muted" {...text}>
      {children}
    </Text>
  );
}
