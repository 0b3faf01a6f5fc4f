import { canHaveStop } from '@brolga/core/stops/terms';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo, useFollowAccount, useFollowSymbol } from '../../navigation';
import { EmptyState, PageSkeleton, QueryView, Screen } from '../../shared';
import { useAccountOf, useCurrentAccount, usePositions, WithAccount } from '../accounts';
import { useInstrument, useTradingRules } from '../instrument';
import { STOP_ICON } from './parts';
import { useStop } from './queries';
import { StopForm } from './StopForm';

const skeleton = <PageSkeleton padded />;

function NothingToProtect({ instrument }) {
  const { t } = useTranslation('stops', { keyPrefix: 'form' });
  const { symbol } = instrument;
  return (
    <EmptyState
      icon={STOP_ICON}
      title={t(canHaveStop(instrument) ? 'notHeld' : 'notForOptions', { symbol })}
      message={t('needsHolding')}
      action={{ title: t('trade'), variant: 'secondary', onPress: () => openPath(pathTo.trade(symbol)) }}
    />
  );
}

function LoadedForm({ account, symbol, ...form }) {
  const instrument = useInstrument(symbol);
  const positions = usePositions(account.id);
  const rules = useTradingRules();
  const position = positions.data?.items.find(held => held.symbol === instrument.data?.symbol);
  const waitingFor = [instrument, rules].find(query => !query.data) ?? positions;
  return (
    <QueryView query={waitingFor} skeleton={skeleton}>
      {() =>
        position && canHaveStop(instrument.data) ? (
          <StopForm {...form} account={account} instrument={instrument.data} position={position} rules={rules.data} />
        ) : (
          <NothingToProtect instrument={instrument.data} />
        )
      }
    </QueryView>
  );
}

const subtitleOf = (symbol, account) => [symbol, account?.name].filter(Boolean).join(' · ');

export function NewStopScreen({ route }) {
  const { t } = useTranslation('stops');
  const { symbol, qty, stop_price } = route.params;
  const { account } = useCurrentAccount();
  useFollowSymbol(symbol);
  return (
    <Screen title={t('form.new')} subtitle={subtitleOf(symbol, account)} width="narrow" scroll={false}>
      <WithAccount>
        {() => (
          <LoadedForm
            key={`${symbol} ${qty} ${stop_price}`}
            account={account}
            symbol={symbol}
            suggested={{ qty, stop_price }}
          />
        )}
      </WithAccount>
    </Screen>
  );
}

export function ChangeStopScreen({ route }) {
  const { t } = useTranslation('stops');
  const { id } = route.params;
  const query = useStop(id);
  const account = useAccountOf(query.data);
  useFollowAccount(query.data?.account_id);
  useFollowSymbol(query.data?.symbol);
  const back = { title: t('form.back'), onPress: () => openPath(pathTo.stop(id), { replace: true }) };
  return (
    <Screen title={t('form.change')} subtitle={subtitleOf(query.data?.symbol, account)} width="narrow" scroll={false}>
      <QueryView query={query} skeleton={skeleton} quiet>
        {stop =>
          stop.state === 'armed' ? (
            account.state && <LoadedForm key={id} account={account} symbol={stop.symbol} original={stop} />
          ) : (
            <EmptyState icon={STOP_ICON} title={t('form.ended')} message={t(`states.${stop.state}`)} action={back} />
          )
        }
      </QueryView>
    </Screen>
  );
}
