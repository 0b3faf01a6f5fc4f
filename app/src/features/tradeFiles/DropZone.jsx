import { useTranslation } from 'react-i18next';
import { useFileDrop } from '../../services/device/fileDrop';
import { pickTables } from '../../services/device/filePicker';
import { Button, Icon, Row, showFailure, Stack, Text } from '../../shared';
import { makeStyles, radius, space, useIsDesktop } from '../../theme';

/** The compact one is for an open sheet, and takes files that are dropped anywhere. */
export function DropZone({ isCompact, onFiles, children }) {
  const { t } = useTranslation('tradeFiles', { keyPrefix: 'drop' });
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const take = files => files.length > 0 && onFiles(files);
  const [target, isOver] = useFileDrop(take, { isAnywhere: isCompact });
  const button = (
    <Button
      title={t(isCompact ? 'more' : 'choose')}
      variant="secondary"
      size="medium"
      onPress={() => pickTables().then(take, showFailure)}
    />
  );
  return (
    <Stack
      ref={target}
      gap={space.xs}
      align="center"
      style={[styles.zone, isCompact && styles.compact, isOver && styles.over]}
    >
      {isCompact ? (
        <Row>
          {button}
          {isDesktop && (
            <Text variant="small" tone="muted">
              {t('orDrop')}
            </Text>
          )}
        </Row>
      ) : (
        <>
          <Icon name="file-upload-outline" size={32} tone="muted" />
          <Text weight="semibold" align="center">
            {t(isDesktop ? 'dragging' : 'title')}
          </Text>
          <Text variant="small" tone="muted" align="center" style={styles.about}>
            {t('about')}
          </Text>
          {button}
        </>
      )}
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  zone: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  about: { marginBottom: space.sm },
  compact: { padding: space.xs },
  over: { borderStyle: 'solid', borderColor: colors.text, backgroundColor: colors.panel },
}));
