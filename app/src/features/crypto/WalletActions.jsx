import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { ListRow, Sheet, Shortcut, ShortcutRow } from '../../shared';
import { can } from '../accounts';
import { InstrumentPicker, useOpenTicket } from '../instrument';
import { CoinRow } from './CoinRow';

const TRANSFERS = [
  { name: 'receiveCoins', path: pathTo.receiveCoins(), icon: 'tray-arrow-down', action: 'move' },
  { name: 'sendCoins', path: pathTo.sendCoins(), icon: 'tray-arrow-up', action: 'move' },
  { name: 'addresses', path: pathTo.addresses(), icon: 'wallet-outline', action: 'view' },
  { name: 'moves', path: pathTo.moves(), icon: 'history', action: 'view' },
];

function TransferSheet({ account, visible, onClose }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'transfer' });
  function open(path) {
    onClose();
    openPath(path);
  }
  return (
    <Sheet visible={visible} title={t('title')} padded={false} onClose={onClose}>
      {TRANSFERS.filter(({ action }) => can(account, action)).map(({ name, path, icon }) => (
        <ListRow key={name} icon={icon} {...t(name, { returnObjects: true })} chevron onPress={() => open(path)} />
      ))}
    </Sheet>
  );
}

export function WalletActions({ account, coins }) {
  const { t } = useTranslation('crypto', { keyPrefix: 'actions' });
  const [side, setSide] = useState(null);
  const [isTransferring, setIsTransferring] = useState(false);
  const canTrade = can(account, 'trade');
  const close = () => setSide(null);
  const openTicket = useOpenTicket(account);

  function trade({ symbol }) {
    close();
    openTicket(symbol, side);
  }

  return (
    <>
      <ShortcutRow>
        <Shortcut icon="arrow-bottom-left" title={t('buy')} disabled={!canTrade} onPress={() => setSide('buy')} />
        <Shortcut
          icon="arrow-top-right"
          title={t('sell')}
          disabled={!canTrade || coins.length === 0}
          onPress={() => setSide('sell')}
        />
        <Shortcut icon="swap-horizontal" title={t('transfer')} onPress={() => setIsTransferring(true)} />
        <Shortcut
          icon="view-grid-outline"
          title={t('all')}
          onPress={() => openPath(pathTo.markets({ tab: 'crypto' }))}
        />
        <Shortcut icon="history" title={t('history')} onPress={() => openPath(pathTo.cryptoHistory())} />
      </ShortcutRow>
      <InstrumentPicker
        visible={side === 'buy'}
        title={t('whichToBuy')}
        classes={['crypto']}
        onPick={trade}
        onClose={close}
      />
      <Sheet visible={side === 'sell'} title={t('whichToSell')} padded={false} onClose={close}>
        {coins.map(coin => (
          <CoinRow key={coin.symbol} coin={coin} onPress={() => trade(coin)} />
        ))}
      </Sheet>
      <TransferSheet account={account} visible={isTransferring} onClose={() => setIsTransferring(false)} />
    </>
  );
}
