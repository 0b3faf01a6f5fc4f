import { space } from '../../theme';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { formatMoment } from '../times';
import { Panel } from './Panel';

/** Messages are `{ id, author, at, text, isOwn }`, oldest first. The reader's own sit to the right. */
export function Conversation({ messages }) {
  return (
    <Stack role="list" gap={space.sm}>
      {messages.map(({ id, author, at, text, isOwn }) => (
        <Panel key={id} role="listitem" gap={space.xs} style={{ [isOwn ? 'marginLeft' : 'marginRight']: space.xl }}>
          <Row wrap justify="space-between">
            <Text variant="label" weight="semibold" tone={isOwn ? 'text' : 'gold'}>
              {author}
            </Text>
            <Text variant="caption" tone="muted">
              {formatMoment(at)}
            </Text>
          </Row>
          <Text selectable>{text}</Text>
        </Panel>
      ))}
    </Stack>
  );
}
