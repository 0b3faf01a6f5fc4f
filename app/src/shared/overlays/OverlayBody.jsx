import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Row, Stack } from '../basics/layout';
import { Text } from '../basics/Text';
import { IconButton } from '../buttons/IconButton';
import { FormScroller } from '../fields/FormScroller';

/** What a sheet and a dialog share: a title with a close button, a body that scrolls, and a pinned footer. */
export function OverlayBody({ title, onClose, header, footer, scroll = true, padded = scroll, tall, children }) {
  const { t } = useTranslation('kit');
  const bodyStyle = tall ? styles.fill : styles.fit;
  return (
    <>
      <Row align="flex-start" style={styles.titleRow}>
        <Text variant="title" heading grow style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t('close')} tone="muted" onPress={onClose} />
      </Row>
      {Boolean(header) && <Stack style={styles.header}>{header}</Stack>}
      {scroll ? (
        <FormScroller style={bodyStyle} contentContainerStyle={padded && styles.padded}>
          {children}
        </FormScroller>
      ) : (
        <View style={[bodyStyle, padded && styles.padded]}>{children}</View>
      )}
      {Boolean(footer) && (
        <Stack gap={space.sm} style={styles.footer}>
          {footer}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { paddingLeft: space.gutter, paddingRight: 6, paddingBottom: space.xs },
  title: { paddingVertical: 10 },
  header: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  fill: { flex: 1 },
  fit: { flexGrow: 0, flexShrink: 1 },
  padded: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: 2 },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.lg },
});
