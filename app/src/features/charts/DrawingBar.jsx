import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, Text } from '../../shared';

/** Stands in for the toolbar while drawings are being edited, so that the chart beneath does not move. */
export function DrawingBar({ editor, onOpenTools }) {
  const { t } = useTranslation('charts');
  const { tool, selected } = editor;
  const name = (tool || selected) && t(`tools.${tool?.id ?? selected.tool}`);
  return (
    <Row gap={0}>
      <IconButton icon="vector-line" size={20} label={t('drawing.button')} onPress={onOpenTools} />
      <Text role="status" variant="label" weight="semibold" numberOfLines={2} grow>
        {name}
        {tool && (
          <Text weight="regular" tone="muted">
            {` · ${t('drawing.place', { next: editor.placed.length + 1, total: tool.pointCount })}`}
          </Text>
        )}
      </Text>
      {selected?.tool === 'text' && (
        <IconButton icon="pencil-outline" label={t('drawing.editNote')} onPress={editor.editNote} />
      )}
      {selected && (
        <IconButton icon="trash-can-outline" label={t('drawing.delete', { name })} onPress={editor.removeSelected} />
      )}
      {!tool && <IconButton icon="undo" label={t('drawing.undo')} disabled={!editor.canUndo} onPress={editor.undo} />}
      {!name && <IconButton icon="redo" label={t('drawing.redo')} disabled={!editor.canRedo} onPress={editor.redo} />}
      <Button
        size="small"
        variant="secondary"
        title={t(tool ? 'drawing.cancel' : 'drawing.done')}
        onPress={tool ? editor.cancel : editor.close}
      />
    </Row>
  );
}
