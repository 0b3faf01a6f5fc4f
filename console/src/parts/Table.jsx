import {
  Divider,
  EndlessList,
  NO_FIGURE,
  Row,
  Stack,
  Table as WideTable,
  Tappable,
  Text,
} from '../../../app/src/shared';
import { space, useIsDesktop } from '../../../app/src/theme';

const PADDED = { gap: space.xs, paddingHorizontal: space.gutter, paddingVertical: space.sm };

function Field({ column, row }) {
  const content = column.render ? column.render(row) : (row[column.key] ?? NO_FIGURE);
  if (!content && content !== 0) return null;
  return (
    <Row align="flex-start">
      <Text variant="small" tone="muted" style={{ width: 96 }}>
        {column.title}
      </Text>
      <Row grow wrap>
        {typeof content === 'object' ? (
          content
        ) : (
          <Text variant="label" weight={column.strong ? 'semibold' : 'regular'} grow>
            {content}
          </Text>
        )}
      </Row>
    </Row>
  );
}

function Record({ columns, row, onPress }) {
  const actions = columns.filter(column => column.action);
  const Frame = onPress ? Tappable : Stack;
  return (
    <Stack gap={0}>
      <Frame {...(onPress && { highlight: true, onPress: () => onPress(row) })} style={PADDED}>
        {columns.map(column => !column.action && <Field key={column.key} column={column} row={row} />)}
      </Frame>
      <Row wrap padded>
        {actions.map(column => (
          <Row key={column.key}>{column.render(row)}</Row>
        ))}
      </Row>
      <Divider />
    </Stack>
  );
}

function Records({ columns, rows, query, onRowPress, canPress = () => true, keyOf, label, ...list }) {
  const record = (row, key) => <Record key={key} columns={columns} row={row} onPress={canPress(row) && onRowPress} />;
  return (
    <Stack role="group" aria-label={label} gap={0} grow={Boolean(query)}>
      <Divider />
      {query ? <EndlessList query={query} keyOf={keyOf} renderItem={row => record(row)} {...list} /> : rows.map(record)}
    </Stack>
  );
}

/** The app's table. In a narrow window each row becomes a record, with its columns one under another. */
export const Table = props => (useIsDesktop() ? <WideTable {...props} /> : <Records {...props} />);
