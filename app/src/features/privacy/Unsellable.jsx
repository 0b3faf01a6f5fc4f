import { formatQty } from '@brolga/core/format';
import { surrenderSubject } from '@brolga/core/privacy';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Bleed, Button, ListRow, Section, showFailure, Text } from '../../shared';
import { useMask } from '../accounts';
import { useApproval } from '../approval';
import { surrenderHolding } from './queries';

function UnsellableRow({ holding, onChange }) {
  const { t } = useTranslation('privacy', { keyPrefix: 'surrender' });
  const mask = useMask();
  const approve = useApproval();
  const { symbol, qty } = holding;
  const name = `${formatQty(qty)} ${symbol}`;
  const surrender = useMutation({
    mutationFn: () =>
      approve({
        subject: surrenderSubject(holding),
        title: t('approve', { name }),
        message: t('final'),
        send: approval => surrenderHolding(holding, approval),
      }),
    onError: showFailure,
    onSettled: () => onChange(),
  });
  return (
    <ListRow
      title={`${mask(formatQty(qty))} ${symbol}`}
      subtitle={`${holding.account_name} · ${holding.reason}`}
      action={
        <Button
          title={t('action')}
          size="small"
          variant="danger"
          loading={surrender.isPending}
          onPress={() => surrender.mutate()}
        />
      }
    />
  );
}

export function Unsellable({ holdings, onChange }) {
  const { t } = useTranslation('privacy', { keyPrefix: 'surrender' });
  return (
    <Section title={t('title')}>
      <Text tone="muted">{t('about')}</Text>
      <Bleed>
        {holdings.map(holding => (
          <UnsellableRow key={`${holding.account_id} ${holding.symbol}`} holding={holding} onChange={onChange} />
        ))}
      </Bleed>
    </Section>
  );
}
