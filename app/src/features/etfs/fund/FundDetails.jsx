import { Columns, QueryView, Stack } from '../../../shared';
import { space } from '../../../theme';
import { useFund } from '../queries';
import { AccountOverlap } from './AccountOverlap';
import { Composition } from './Composition';
import { About, Figures } from './Facts';
import { SimilarFunds } from './SimilarFunds';

/** The research that follows a fund's card. The card shows it loading, or failing to. */
export function FundDetails({ instrument, account }) {
  const query = useFund(instrument.symbol);
  if (!query.data) return null;
  return (
    <QueryView query={query} quiet>
      {fund => (
        <Stack gap={space.xl}>
          {account && <AccountOverlap account={account} symbol={fund.symbol} />}
          <Columns gap={space.xl}>
            <Composition fund={fund} field="top_holdings" />
            <Composition fund={fund} field="top_sectors" />
          </Columns>
          <Columns gap={space.xl}>
            <Figures fund={fund} />
            <About fund={fund} />
          </Columns>
          <SimilarFunds fund={fund} />
        </Stack>
      )}
    </QueryView>
  );
}
