import { StyleSheet } from 'react-native';
import { radius, space, useTheme } from '../../theme';
import { Icon } from '../basics/Icon';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { TextLink } from '../buttons/Button';
import { useAnnouncement } from '../useAnnouncement';
import { HelpLink } from './HelpLink';

const TONES = {
  gold: { fill: 'goldTint', ink: 'gold', icon: 'information-outline' },
  warning: { fill: 'goldTint', ink: 'gold', icon: 'alert-outline' },
  neutral: { fill: 'panel', ink: 'muted', icon: 'information-outline' },
  risk: { fill: 'panel', ink: 'danger', icon: 'alert-outline' },
  error: { fill: 'lossTint', ink: 'danger', icon: 'alert-circle-outline', role: 'alert' },
  success: { fill: 'gainTint', ink: 'gain', icon: 'check-circle-outline', role: 'status' },
};

/** `action` is `{ title, onPress }`. */
export function Banner({ tone = 'gold', icon, title, message, action, style, children }) {
  const { colors } = useTheme();
  const look = TONES[tone];
  const link = { tone: tone === 'neutral' ? 'text' : look.ink, style: styles.action };
  useAnnouncement(look.role ? [title, message] : []);
  return (
    <Row
      role={look.role}
      gap={10}
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[look.fill] }, style]}
    >
      <Icon name={icon ?? look.icon} size={18} tone={look.ink} />
      <Stack gap={2} grow>
        {Boolean(title) && (
          <Text variant="label" weight="semibold">
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant={title ? 'small' : 'label'} tone={title ? 'muted' : 'text'}>
            {message}
          </Text>
        )}
        {children}
        <HelpLink after={`${title} ${message}`} {...link} />
        {action && <TextLink variant="small" icon="arrow-right" {...link} {...action} />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.card },
  // The link keeps its full target without making the banner taller.
  action: { alignSelf: 'flex-start', marginTop: -10, marginBottom: -space.md, paddingVertical: 11 },
});
