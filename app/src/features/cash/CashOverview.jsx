import { formatAmount, formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import {
  Badge,
  BigFigure,
  EmptyState,
  EndlessList,
  formatFullMoment,
  ListRow,
  Panel,
  Row,
  ScrollBody,
  Section,
  Shortcut,
  ShortcutRow,
  Stack,
  Text,
} from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { can, useMask } from '../accounts';
import { STATUS_TONES, transferTitle } from './labels';
import { useTransfers } from './queries';
import { YieldPanel } from './YieldPanel';

const ICONS = { deposit: 'tray-arrow-down', withdraw: 'tray-arrow-up', fx: 'swap-horizontal' };
const SHORTCUTS = [
  ['deposit.title', ICONS.deposit, pathTo.deposit(), 'move'],
  ['withdraw.title', ICONS.withdraw, pathTo.withdraw(), 'move'],
  ['convert.title', ICONS.fx, pathTo.convert(), 'move'],
  ['bank.title', 'bank-outline', pathTo.bankAccounts()],
];
const SIGNS = { deposit: '+', withdraw: '−', fx: '' };
// Two to a row, until a long figure or large text needs the whole of it.
const BALANCE = { flexGrow: 1, minWidth: '45%', maxWidth: '100%' };

function Balance({ balance }) {
  const { t } = useTranslation('cash');
  const mask = useMask();
  const label = t('availableIn', { currency: balance.currency });
  return (
    <Panel style={BALANCE} gap={2} role="group" aria-label={label}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <BigFigure variant="price" value={mask(formatAmount(balance.available))} />
      {dec(balance.held).gt(0) && (
        <Text variant="caption" tone="muted">
          {t('held', { amount: mask(formatAmount(balance.held)) })}
        </Text>
      )}
    </Panel>
  );
}

function TransferRow({ transfer }) {
  const { t } = useTranslation('cash');
  const mask = useMask();
  const { kind, status } = transfer;
  return (
    <ListRow
      icon={ICONS[kind]}
      title={transferTitle(t, transfer)}
      subtitle={formatFullMoment(transfer.created_at)}
      value={mask(`${status === 'failed' ? '' : SIGNS[kind]}${formatMoney(transfer.amount, transfer.currency)}`)}
      valueHint={
        <Badge
          title={t(transfer.awaits_approval ? 'awaitsApproval' : `transfer.status.${status}`)}
          tone={STATUS_TONES[status]}
        />
      }
      onPress={() => openPath(pathTo.transfer(transfer.id))}
    />
  );
}

function Balances({ account }) {
  const { t } = useTranslation('cash');
  return (
    <Stack gap={space.lg}>
      <Row wrap align="stretch">
        {account.cash.map(balance => (
          <Balance key={balance.currency} balance={balance} />
        ))}
      </Row>
      <ShortcutRow>
        {SHORTCUTS.map(([title, icon, path, action = 'view']) => (
          <Shortcut
            key={path}
            icon={icon}
            title={t(title)}
            disabled={!can(account, action)}
            onPress={() => openPath(path)}
          />
        ))}
      </ShortcutRow>
      <YieldPanel account={account} />
    </Stack>
  );
}

function Transfers({ account, above }) {
  const { t } = useTranslation('cash');
  return (
    <EndlessList
      query={useTransfers(account.id)}
      renderItem={transfer => <TransferRow transfer={transfer} />}
      empty={<EmptyState icon="swap-vertical" title={t('transfer.none.title')} message={t('transfer.none.message')} />}
      header={
        <Stack padded gap={space.lg} style={{ paddingVertical: space.sm }}>
          {above}
          <Section title={t('transfer.list')} />
        </Stack>
      }
    />
  );
}

/** Balances, what can be done with them, yield, and every transfer. It fills its parent and scrolls itself. */
export function CashOverview({ account }) {
  const balances = <Balances account={account} />;
  if (!useIsDesktop()) return <Transfers account={account} above={balances} />;
  return (
    <Row grow gap={0} align="stretch">
      <ScrollBody>{balances}</ScrollBody>
      <Stack grow>
        <Transfers account={account} />
      </Stack>
    </Row>
  );
}
