import { isOpen } from '@brolga/core/orders/states';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnScreen } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Badge, Bleed, formatMoment, ListRow, ListSkeleton, QueryView } from '../../shared';
import { useConfirmations } from './queries';

const ICON = 'file-check-outline';
const EARLY_LOOKS = 4;

// A confirmation follows its trade by about a second, or by longer while many orders fill at once.
const nextLookMs = ({ state }) => (state.dataUpdateCount + state.errorUpdateCount < EARLY_LOOKS ? 1000 : 30_000);

export function OrderConfirmations({ order }) {
  const { t } = useTranslation('confirmations');
  const query = useConfirmations(order, {
    placeholderData: keepPreviousData,
    refetchInterval: nextLookMs,
    subscribed: useIsOnScreen(),
  });
  const awaited = <ListRow icon={ICON} title={t('title')} subtitle={t(isOpen(order) ? 'later' : 'preparing')} />;
  return (
    <Bleed>
      <QueryView query={query} skeleton={<ListSkeleton rows={1} />} empty={awaited} quiet>
        {({ items }) =>
          items.map(({ title, number, version, issued_at: issuedAt }, index) => (
            <ListRow
              key={version}
              icon={ICON}
              title={title}
              badge={index > 0 && <Badge title={t('replaced')} />}
              subtitle={`${number} · ${formatMoment(issuedAt)}`}
              chevron
              onPress={() => openPath(pathTo.confirmation(order.id, version))}
            />
          ))
        }
      </QueryView>
    </Bleed>
  );
}
