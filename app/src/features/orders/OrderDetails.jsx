import { formatDate } from '@brolga/core/calendar/dates';
import { formatMoney, formatPrice } from '@brolga/core/format';
import { isOpen } from '@brolga/core/orders/states';
import { useTranslation } from 'react-i18next';
import { openPath } from '../../navigation';
import { copyText } from '../../services/device/clipboard';
import { formatFullMoment, IconButton, Section, showToast, TextLink, ValueRow } from '../../shared';
import { space } from '../../theme';
import { useCurrentAccount } from '../accounts';
import { sourcePath, sourceText } from './figures';

export function OrderDetails({ order }) {
  const { t } = useTranslation('orders');
  const { accounts } = useCurrentAccount();
  const price = value => value && `${order.currency} ${formatPrice(value)}`;
  const lastFill = order.fills[order.fills.length - 1];
  const details = {
    account: accounts.find(account => account.id === order.account_id)?.name,
    source: sourceText(order, t),
    type: t(`types.${order.type}`),
    amount: order.notional && formatMoney(order.notional, order.currency),
    limit: price(order.limit_price),
    protection: price(order.protection_price),
    tif: t(`tifs.${order.tif}`),
    placed: formatFullMoment(order.created_at),
    expires: isOpen(order) && formatFullMoment(order.expires_at),
    settles: lastFill && formatDate(lastFill.settles_on),
  };

  async function copyId() {
    await copyText(order.id);
    showToast(t('status.copied'));
  }

  return (
    <Section title={t('status.details')} gap={space.md}>
      {Object.entries(details).map(
        ([field, value]) => value && <ValueRow key={field} label={t(`fields.${field}`)} value={value} />,
      )}
      <ValueRow
        label={t('fields.id')}
        value={`${order.id.slice(0, 8)}…`}
        trailing={
          <IconButton icon="content-copy" size={16} label={t('status.copy')} onPress={copyId} style={{ margin: -13 }} />
        }
      />
      {['autoinvest', 'diy'].includes(order.source) && order.source_id && (
        <TextLink
          title={t('status.run', { context: order.purpose ?? undefined })}
          icon="arrow-right"
          onPress={() => openPath(sourcePath(order))}
        />
      )}
    </Section>
  );
}
