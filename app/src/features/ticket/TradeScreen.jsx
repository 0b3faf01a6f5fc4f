import { formatPercent, formatSigned } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { useQuote } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Badge, Bleed, IconButton, QueryView, Row, Screen, toneOf, Toolbar } from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { AccountSwitcher, WithAccount } from '../accounts';
import { dayChangeOf, SymbolButton } from '../instrument';
import { RecentOrders } from '../orders';
import { Ticket, ticketSkeleton } from './Ticket';
import { useTradeSymbol } from './useTradeSymbol';
import { Workspace } from './Workspace';

function DayBadge({ symbol }) {
  const percent = useQuote(symbol, quote => dayChangeOf(quote).percent?.toFixed(2));
  if (!percent) return null;
  return (
    <Badge title={formatSigned(percent, formatPercent)} tone={Number(percent) === 0 ? 'neutral' : toneOf(percent)} />
  );
}

function PhoneTrade({ query, symbol, isPushed, onPick, ticket }) {
  const { t } = useTranslation('ticket');
  const instrument = query.data;
  const actions = (
    <>
      <AccountSwitcher variant="pill" style={{ maxWidth: 132 }} />
      {instrument && !isPushed && (
        <IconButton icon="chart-line" label={t('openInstrument')} onPress={() => openPath(pathTo.instrument(symbol))} />
      )}
    </>
  );
  return (
    <Screen
      inTab={!isPushed}
      gap={space.xs}
      header={
        <Toolbar title={t('title')} actions={actions}>
          {instrument && (
            <Row gap={space.xs} style={{ paddingRight: space.sm }}>
              <SymbolButton
                instrument={instrument}
                onPick={onPick}
                badge={instrument.class !== 'option' && <DayBadge symbol={instrument.symbol} />}
              />
            </Row>
          )}
        </Toolbar>
      }
    >
      <QueryView query={query} skeleton={ticketSkeleton} quiet>
        {() => (
          <WithAccount skeleton={ticketSkeleton}>
            {account => (
              <>
                <Ticket {...ticket} account={account} instrument={instrument} withQuote />
                <Bleed>
                  <RecentOrders account={account} />
                </Bleed>
              </>
            )}
          </WithAccount>
        )}
      </QueryView>
    </Screen>
  );
}

/** The Trade tab, which remembers its symbol. */
export function TradeScreen({ route, navigation, isPushed = false }) {
  const { symbol, query } = useTradeSymbol(route.params?.symbol);
  const side = ['buy', 'sell'].find(each => each === route.params?.side);
  const Layout = useIsDesktop() ? Workspace : PhoneTrade;
  return (
    <Layout
      query={query}
      symbol={symbol}
      isPushed={isPushed}
      onPick={picked => navigation.setParams({ symbol: picked.symbol, side: undefined, panel: undefined })}
      ticket={{ side, onSideChange: next => navigation.setParams({ side: next }), replacesScreen: isPushed }}
    />
  );
}

/** The same screen, pushed above an instrument or a chain. */
export const TicketScreen = props => <TradeScreen {...props} isPushed />;
