import { sydneyDate } from '@brolga/core/calendar/dates';
import { costsApproval, unitsOf } from '@brolga/core/moves/requests';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks';
import { goBack, LazyBoundary, useFollowAccount } from '../../navigation';
import { Banner, EmptyState, Screen, showToast } from '../../shared';
import { can, UnlessMasked, useAccountOf, useIsMasked } from '../accounts';
import { useApproval } from '../approval';
import { SubmitFooter, WhenLoaded } from '../cash';
import { useToday } from '../instrument';
import { remember } from '../requests';
import { TradeFiles } from '../tradeFiles';
import { ParcelsEditor } from './ParcelsEditor';
import { saveCosts, useHoldingTransfer } from './queries';
import { parcelFields, useHoldingForm } from './useHoldingForm';

function CostsForm({ transfer }) {
  const { t } = useTranslation('moves', { keyPrefix: 'costs' });
  const approve = useApproval();
  const today = useToday();
  const isMasked = useIsMasked();
  const ownedBy = transfer.ended_at ? sydneyDate(transfer.ended_at) : today;
  const form = useHoldingForm({
    holding: transfer,
    ownedBy,
    async send({ parcels }) {
      const saved = await approve({
        subject: costsApproval(transfer.id, parcels),
        title: t('approve'),
        message: unitsOf(transfer),
        send: approval => saveCosts(transfer, { parcels, approval }),
      });
      if (!saved) return;
      remember('holding-transfers', saved);
      showToast(t('saved'));
      allowLeaving();
      goBack();
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);
  const about = t('about', { units: unitsOf(transfer), firm: transfer.counterparty.name });
  return (
    <Screen
      title={t('title')}
      subtitle={transfer.symbol}
      width="narrow"
      footer={!isMasked && <SubmitFooter form={form} title={t('save')} icon="fingerprint" />}
    >
      <UnlessMasked>
        <Banner tone="neutral" message={transfer.ended_at ? `${about} ${t('restates')}` : about} />
        <LazyBoundary>
          <TradeFiles
            isFixed
            accountId={transfer.account_id}
            holdings={[transfer]}
            asOf={ownedBy}
            onChange={([{ parcels }]) => form.setFieldValue('parcels', parcelFields(parcels))}
          />
        </LazyBoundary>
        <ParcelsEditor form={form} ownedBy={ownedBy} />
      </UnlessMasked>
    </Screen>
  );
}

export function HoldingCostsScreen({ route }) {
  const { t } = useTranslation('moves', { keyPrefix: 'costs' });
  const query = useHoldingTransfer(route.params.id);
  const canChange = can(useAccountOf(query.data), 'move');
  useFollowAccount(query.data?.account_id);
  return (
    <WhenLoaded title={t('title')} query={query}>
      {transfer =>
        canChange && transfer.direction === 'in' && transfer.status !== 'failed' ? (
          <CostsForm key={unitsOf(transfer)} transfer={transfer} />
        ) : (
          <Screen title={t('title')}>
            <EmptyState icon="lock-outline" title={t('closed')} />
          </Screen>
        )
      }
    </WhenLoaded>
  );
}
