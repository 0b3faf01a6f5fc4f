import { DRAWING_TOOLS, TOOL_GROUPS } from '@brolga/core/charts/drawingTools';
import { MAX_DRAWINGS } from '@brolga/core/charts/layout';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  formatDay,
  IconButton,
  ListRow,
  Row,
  Section,
  Sheet,
  Stack,
  Tappable,
  Text,
  TextLink,
} from '../../shared';
import { makeStyles, radius, space } from '../../theme';
import { formatReading } from './canvas/figures';
import { ToolPicture } from './ToolPicture';

function ToolGroup({ group, onChoose }) {
  const { t } = useTranslation('charts');
  const styles = useStyles();
  const tools = [...DRAWING_TOOLS.values()].filter(tool => tool.group === group);
  return (
    <Stack gap={space.xs}>
      <Text heading={3} variant="small" weight="semibold" tone="muted">
        {t(`groups.${group}`)}
      </Text>
      <Row gap={0} align="stretch" wrap>
        {tools.map(tool => (
          <Tappable
            key={tool.id}
            testID={`tool-${tool.id}`}
            highlight
            style={styles.tool}
            onPress={() => onChoose(tool.id)}
          >
            <ToolPicture tool={tool} />
            <Text variant="caption" weight="medium" align="center">
              {t(`tools.${tool.id}`)}
            </Text>
          </Tappable>
        ))}
      </Row>
    </Stack>
  );
}

function DrawingRow({ drawing: { tool, text, points }, onSelect, onDelete }) {
  const { t } = useTranslation('charts');
  const name = text ?? t(`tools.${tool}`);
  return (
    <ListRow
      padded={false}
      title={name}
      subtitle={`${formatDay(points[0].ts)} · ${formatReading(points[0].price)}`}
      onPress={onSelect}
      action={
        <IconButton icon="trash-can-outline" size={20} label={t('drawing.delete', { name })} onPress={onDelete} />
      }
    />
  );
}

/** The tools, and below them the chart's drawings, including any that are out of view. */
export function DrawingSheet({ editor, onClose }) {
  const { t } = useTranslation('charts');
  const { drawings } = editor;
  const closing = action => id => {
    action(id);
    onClose();
  };
  return (
    <Sheet tall title={t('drawing.title')} onClose={onClose}>
      {drawings.length >= MAX_DRAWINGS ? (
        <Banner icon="information-outline" message={t('drawing.full', { most: MAX_DRAWINGS })} />
      ) : (
        TOOL_GROUPS.map(group => <ToolGroup key={group} group={group} onChoose={closing(editor.choose)} />)
      )}
      {drawings.length > 0 && (
        <Section
          title={t('drawing.existing', { total: drawings.length })}
          trailing={<TextLink title={t('drawing.clear')} tone="danger" onPress={closing(editor.clear)} />}
        >
          <View>
            {drawings.map(drawing => (
              <DrawingRow
                key={drawing.id}
                drawing={drawing}
                onSelect={() => closing(editor.select)(drawing.id)}
                onDelete={() => editor.remove(drawing.id)}
              />
            ))}
          </View>
        </Section>
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(() => ({
  tool: {
    width: '25%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: radius.chip,
  },
}));
