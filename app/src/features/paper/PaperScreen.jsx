import { formatMoney } from '@brolga/core/format';
import { PAPER_BALANCE } from '@brolga/core/paper';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UNREAD, useIsOffline, useIsOnScreen } from '../../hooks';
import { openPath, pathTo, useFollowAccount } from '../../navigation';
import {
  AdviceNotice,
  Bleed,
  ErrorState,
  PageSkeleton,
  QueryView,
  Screen,
  Section,
  Shortcut,
  ShortcutRow,
  showFailure,
  showToast,
  Text,
  TextLink,
  useConfirmDestructive,
} from '../../shared';
import { isPaper, PaperBanner, useCurrentAccount, usePositions } from '../accounts';
import { InstrumentPicker, useOpenTicket } from '../instrument';
import { RecentOrders, useOrders } from '../orders';
import { PositionList } from '../portfolio';
import { PaperBalance } from './PaperBalance';
import { useEnterPaper, useResetPaper } from './queries';

function Actions({ account }) {
  const { t } = useTranslation('paper');
  const confirm = useConfirmDestructive();
  const isOffline = useIsOffline();
  const openTicket = useOpenTicket();
  const reset = useResetPaper();
  const [picking, setPicking] = useState(null);

  function open({ symbol }) {
    if (picking === 'chain') openPath(pathTo.optionsChain(symbol));
    else openTicket(symbol);
  }

  async function askAndReset() {
    const message = t('reset.message', { balance: formatMoney(PAPER_BALANCE.USD, 'USD') });
    if (!(await confirm(t('reset.title'), message, t('reset.confirm')))) return;
    reset.mutate(undefined, { onSuccess: () => showToast(t('reset.done')), onError: showFailure });
  }

  return (
    <ShortcutRow>
      <Shortcut icon="table-large" title={t('chain')} onPress={() => setPicking('chain')} />
      <Shortcut icon="swap-horizontal" title={t('trade')} onPress={() => setPicking('ticket')} />
      <Shortcut
        icon="history"
        title={t('activity')}
        onPress={() => openPath(pathTo.portfolio({ tab: 'activity', account: account.id }))}
      />
      <Shortcut icon="restore" title={t('reset.short')} disabled={isOffline || reset.isPending} onPress={askAndReset} />
      <InstrumentPicker
        visible={Boolean(picking)}
        filter={picking === 'chain' ? 'option_underlying' : undefined}
        onPick={open}
        onClose={() => setPicking(null)}
      />
    </ShortcutRow>
  );
}

function PaperAccount({ account }) {
  const { t } = useTranslation('paper');
  const positions = usePositions(account.id);
  // Otherwise they would be asked for only once the positions had come.
  useOrders(account.id, 'open', {}, UNREAD);
  return (
    <QueryView query={positions}>
      {({ items }) => (
        <>
          <PaperBalance account={account} />
          <Actions account={account} />
          <Section title={t('positions')}>
            {items.length > 0 ? (
              <PositionList label={t('positions')} positions={items} />
            ) : (
              <Text tone="muted">{t('empty')}</Text>
            )}
          </Section>
          <Bleed>
            <RecentOrders account={account} />
          </Bleed>
          <AdviceNotice />
        </>
      )}
    </QueryView>
  );
}

/** Showing this screen switches the app to the paper account, opening it the first time. */
export function PaperScreen() {
  const { t } = useTranslation('paper');
  const { accounts } = useCurrentAccount();
  const real = useCurrentAccount({ realOnly: true }).account;
  const { mutate: enter, error } = useEnterPaper();
  const isOnScreen = useIsOnScreen();
  const paper = accounts.find(isPaper);
  const paperId = paper?.id;

  useFollowAccount(paperId);
  useEffect(() => {
    if (isOnScreen && !paperId) enter();
  }, [isOnScreen, paperId, enter]);

  const leave = () => openPath(pathTo.home({ account: real.id }));

  const waiting = error ? <ErrorState error={error} onRetry={enter} /> : <PageSkeleton />;
  return (
    <Screen
      title={t('title')}
      width="wide"
      actions={
        real && <TextLink title={t('leave')} onPress={leave} style={{ marginRight: 10, justifyContent: 'flex-end' }} />
      }
    >
      <PaperBanner />
      {paper ? <PaperAccount account={paper} /> : waiting}
    </Screen>
  );
}
