import { instrumentLabel } from '@brolga/core/orders/progress';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openPath, pathTo } from '../../navigation';
import { Badge, Divider, formatMoment, Row, Stack, Stat, StatRow, Tappable, Text } from '../../shared';
import { space } from '../../theme';
import { PaperBadge, useMoney } from '../accounts';
import { CancelButton } from './CancelButton';
import { canCancel, filledText, hasTraded, leadingPrice, sourceText } from './figures';
import { OrderBadge } from './OrderBadge';

export const SIDE_TONES = { buy: 'gain', sell: 'loss' };

export function OrderCard({ order }) {
  const { t } = useTranslation('orders');
  const money = useMoney();
  const source = sourceText(order, t);
  const price = leadingPrice(order);
  return (
    <View>
      <Tappable highlight onPress={() => openPath(pathTo.order(order.id))} style={styles.card}>
        <Stack gap={2} style={canCancel(order) && styles.besideCancel}>
          <Row gap={6} wrap>
            <Text variant="lead" style={styles.name}>
              {instrumentLabel(order)}
            </Text>
            <OrderBadge order={order} />
            {order.is_paper && <PaperBadge />}
            {source && <Badge title={source} style={styles.name} />}
          </Row>
          <Text variant="small" tone="muted">
            <Text weight="medium" tone={SIDE_TONES[order.side]}>
              {t(`sides.${order.side}`)} · {t(`types.${order.type}`)}
            </Text>
            {` · ${formatMoment(order.created_at)}`}
          </Text>
        </Stack>
        <StatRow>
          <Stat variant="label" label={t('fields.filled')} value={filledText(order)} />
          <Stat variant="label" label={t(`fields.${price.field}`)} value={price.text} />
          {hasTraded(order) && order.ended_at ? (
            <Stat
              variant="label"
              label={t(order.side === 'buy' ? 'fields.paid' : 'fields.received')}
              value={money(order.pay_total, order.pay_currency)}
            />
          ) : (
            <Stat variant="label" label={t('fields.tif')} value={t(`tifs.${order.tif}`)} />
          )}
        </StatRow>
      </Tappable>
      <View style={styles.cancel}>
        <CancelButton key={order.id} order={order} />
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md, outlineOffset: -2 },
  name: { flexShrink: 1 },
  besideCancel: { paddingRight: 84 },
  cancel: { position: 'absolute', top: space.sm, right: space.gutter },
});
