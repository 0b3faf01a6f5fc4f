import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../basics/layout';
import { Text } from '../basics/Text';
import { Badge } from '../content/badges';
import { useKit } from '../kitContext';

/** Heads any screen whose prices have stopped streaming. Offline, saved figures give their own time instead. */
export function DelayedNotice() {
  const { t } = useTranslation('kit');
  const { isDelayed, isOffline, isLocked } = useKit();
  if (!isDelayed || isOffline || isLocked) return null;
  return (
    <Row role="status" padded gap={6} justify="center" wrap style={styles.notice}>
      <Badge title={t('delayed')} tone="gold" />
      <Text variant="small" tone="muted">
        {t('delayedMessage')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: 6 } });
