import { formatDate } from '@brolga/core/calendar/dates';
import { checkIsEntity } from '@brolga/core/crypto/heldElsewhere';
import { formatQty } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Badge, Button, EmptyState, Panel, QueryView, Screen, Text, ValueRow } from '../../shared';
import { space } from '../../theme';
import { can, useMask, useMoney } from '../accounts';
import { WithRealAccount } from '../cash';
import { DownloadButton } from '../reports';
import { evidencePath, useHeldElsewhere } from './queries';

function Declared({ declared, isLatest }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'elsewhere' });
  const [mask, money] = [useMask(), useMoney()];
  return (
    <Panel
      title={t('asAt', { date: formatDate(declared.as_at) })}
      trailing={isLatest && <Badge title={t('current')} tone="gain" />}
      gap={space.md}
    >
      {declared.coins.map(({ symbol, qty, place }, index) => (
        <ValueRow key={index} label={tickerOf(symbol)} hint={place} value={mask(formatQty(qty))} />
      ))}
      <ValueRow label={t('other')} value={money(declared.other_assets_aud, 'AUD')} />
      {declared.evidence.length === 0 && <ValueRow label={t('evidence.title')} value={t('evidence.none')} />}
      {declared.evidence.map(({ id, name }) => (
        <DownloadButton key={id} title={name} variant="outline" size="medium" path={evidencePath(id)} filename={name} />
      ))}
    </Panel>
  );
}

function HeldElsewhere({ account }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'elsewhere' });
  const query = useHeldElsewhere(account);
  const action = t(query.data?.items.length ? 'update' : 'declare');
  return (
    <Screen
      title={t('title')}
      subtitle={account.name}
      width="narrow"
      onRefresh={query.refetch}
      footer={can(account, 'manage') && <Button title={action} onPress={() => openPath(pathTo.declareElsewhere())} />}
    >
      <Text tone="muted">{t('about')}</Text>
      <QueryView
        query={query}
        isEmpty={({ items }) => items.length === 0}
        empty={<EmptyState icon="safe" title={t('none')} message={t('noneHint')} />}
      >
        {({ items }) =>
          items.map((each, index) => <Declared key={each.as_at} declared={each} isLatest={index === 0} />)
        }
      </QueryView>
    </Screen>
  );
}

export function HeldElsewhereScreen() {
  const { t } = useTranslation('crypto');
  return (
    <WithRealAccount title={t('elsewhere.title')} check={checkIsEntity}>
      {account => <HeldElsewhere account={account} />}
    </WithRealAccount>
  );
}
