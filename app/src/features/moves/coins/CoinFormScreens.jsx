import { isCoin } from '@brolga/core/crypto/strategyLimit';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { carries, networksOf } from '@brolga/core/moves/networks';
import { unitsOf } from '@brolga/core/moves/requests';
import { checkCanTakeCoins, describeAddress } from '@brolga/core/moves/wallets';
import { Refusal } from '@brolga/core/refusal';
import { checkCanTransfer } from '@brolga/core/transfers/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../../hooks';
import { openPath, pathTo } from '../../../navigation';
import {
  Banner,
  Button,
  EmptyState,
  fieldProps,
  InstrumentAvatar,
  ListRow,
  NumberField,
  QueryView,
  RadioGroup,
  Screen,
  SelectField,
  Text,
  TextLink,
  Row,
  Stack,
} from '../../../shared';
import { space } from '../../../theme';
import { useMask, usePositions } from '../../accounts';
import { SubmitFooter, WhenLoaded, WithRealAccount } from '../../cash';
import { InstrumentPicker, useToday } from '../../instrument';
import { showSaved } from '../../requests';
import { ParcelsEditor } from '../ParcelsEditor';
import { sendMove, useWallets } from '../queries';
import { useHoldingForm } from '../useHoldingForm';
import { describeWallet } from './labels';

function AnyCoin({ coin, onPick }) {
  const { t } = useTranslation('moves', { keyPrefix: 'coins' });
  const [isPicking, setIsPicking] = useState(false);
  const open = () => setIsPicking(true);
  return (
    <>
      {coin ? (
        <ListRow
          padded={false}
          leading={<InstrumentAvatar symbol={coin.symbol} />}
          title={tickerOf(coin.symbol)}
          subtitle={coin.name}
          value={t('change')}
          chevron
          onPress={open}
        />
      ) : (
        <Button title={t('chooseCoin')} icon="magnify" variant="outline" size="medium" onPress={open} />
      )}
      <InstrumentPicker
        visible={isPicking}
        title={t('chooseCoin')}
        classes={['crypto']}
        onPick={onPick}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

function WalletChoice({ query, wallets, direction, symbol, isUsable, ...choice }) {
  const { t } = useTranslation('moves', { keyPrefix: 'coins' });
  const options = wallets.map(wallet => ({
    value: wallet.id,
    label: wallet.label,
    hint: describeWallet(t, wallet, { withWait: !isUsable(wallet) }),
    disabled: !isUsable(wallet),
  }));
  const add = () => openPath(pathTo.addAddress({ network: networksOf(symbol)[0] }));
  return (
    <Stack gap={space.md}>
      <QueryView
        query={query}
        isEmpty={() => wallets.length === 0}
        empty={<Text tone="muted">{t('noAddress', { ticker: tickerOf(symbol) })}</Text>}
      >
        {() => <RadioGroup label={t(`${direction}.wallet`)} options={options} {...choice} />}
      </QueryView>
      <Button title={t('addresses.add')} icon="plus" variant="outline" size="medium" onPress={add} />
    </Stack>
  );
}

function Amount({ form, direction, coin: { symbol, free } }) {
  const { t } = useTranslation('moves', { keyPrefix: 'coins' });
  const mask = useMask();
  return (
    <Stack gap={0}>
      <NumberField label={t(`${direction}.qty`)} suffix={tickerOf(symbol)} {...fieldProps(form, 'qty')} />
      {Boolean(free) && (
        <Row>
          <Text grow variant="small" tone="muted">
            {t('free', { units: mask(unitsOf({ symbol, qty: free })) })}
          </Text>
          <TextLink title={t('all')} onPress={() => form.setFieldValue('qty', free)} />
        </Row>
      )}
    </Stack>
  );
}

/** `children` choose the `coin`. One that is to leave has the units that are `free`. */
function CoinForm({ account, direction, coin, children }) {
  const { t } = useTranslation('moves', { keyPrefix: 'coins' });
  const today = useToday();
  const query = useWallets(account);
  const [walletId, setWalletId] = useState(null);
  const { symbol, free } = coin ?? {};
  const isMovable = Boolean(coin) && networksOf(symbol).length > 0;
  const wallets = (query.data?.items ?? []).filter(each => isMovable && carries(each.network, symbol));
  const isUsable = each => direction === 'in' || !each.is_waiting;
  const wallet = wallets.find(each => each.id === walletId);
  const title = t(`${direction}.title`);

  const form = useHoldingForm({
    holding: { symbol },
    ownedBy: today,
    check({ qty }) {
      if (free && dec(qty).gt(free)) throw new Refusal('insufficient_position', t('tooMany'), { field: 'qty' });
    },
    async send({ qty, parcels }, id) {
      const holding = { symbol, qty, ...(direction === 'in' && { parcels }) };
      const message = `${unitsOf(holding)} · ${t(`${direction}.wallet`)} ${wallet.label}, ${describeAddress(wallet)}`;
      const move = await sendMove(
        account,
        { id, direction, wallet_id: wallet.id, holdings: [holding] },
        { title, message },
      );
      if (!move) return;
      allowLeaving();
      showSaved('moves', move);
    },
  });
  const allowLeaving = useLeaveGuard(form.dirty);

  return (
    <Screen
      title={title}
      subtitle={account.name}
      width="narrow"
      footer={
        isMovable && (
          <SubmitFooter
            form={form}
            title={t(`${direction}.submit`)}
            icon="fingerprint"
            blocked={!wallet && t('chooseAddress')}
          />
        )
      }
    >
      <Text tone="muted">{t(`${direction}.about`)}</Text>
      {children}
      {coin && !isMovable && <Banner tone="warning" message={t('unsupported', { ticker: tickerOf(symbol) })} />}
      {isMovable && (
        <>
          <Amount form={form} direction={direction} coin={coin} />
          <WalletChoice
            {...{ query, wallets, direction, symbol, isUsable }}
            value={wallet?.id}
            onChange={setWalletId}
          />
          {direction === 'in' && <ParcelsEditor form={form} ownedBy={today} />}
        </>
      )}
    </Screen>
  );
}

function Receive({ account }) {
  const [coin, setCoin] = useState(null);
  return (
    <CoinForm account={account} direction="in" coin={coin}>
      <AnyCoin coin={coin} onPick={setCoin} />
    </CoinForm>
  );
}

function Send({ account, positions }) {
  const { t } = useTranslation('moves', { keyPrefix: 'coins' });
  const coins = positions.filter(isCoin).map(coin => ({ ...coin, free: dec(coin.qty).minus(coin.held_qty).toFixed() }));
  const [symbol, setSymbol] = useState(coins[0]?.symbol);
  if (coins.length === 0)
    return (
      <Screen title={t('out.title')} subtitle={account.name} width="narrow">
        <EmptyState icon="bitcoin" title={t('none.title')} message={t('none.message')} />
      </Screen>
    );
  const options = coins.map(coin => ({ value: coin.symbol, label: `${tickerOf(coin.symbol)} · ${coin.name}` }));
  return (
    <CoinForm account={account} direction="out" coin={coins.find(coin => coin.symbol === symbol)}>
      <SelectField label={t('coin')} options={options} value={symbol} onChange={setSymbol} />
    </CoinForm>
  );
}

function SendOnceLoaded({ account, title }) {
  return (
    <WhenLoaded title={title} query={usePositions(account.id)}>
      {({ items }) => <Send account={account} positions={items} />}
    </WhenLoaded>
  );
}

export function ReceiveCoinsScreen() {
  const { t } = useTranslation('moves');
  return (
    <WithRealAccount title={t('coins.in.title')} action="move" check={checkCanTakeCoins}>
      {account => <Receive account={account} />}
    </WithRealAccount>
  );
}

export function SendCoinsScreen() {
  const title = useTranslation('moves').t('coins.out.title');
  return (
    <WithRealAccount title={title} action="move" check={checkCanTransfer}>
      {account => <SendOnceLoaded account={account} title={title} />}
    </WithRealAccount>
  );
}
