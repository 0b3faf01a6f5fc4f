import { QueryView, Stack } from '../../../shared';
import { space, useIsDesktop } from '../../../theme';
import { Columns } from '../Columns';
import { useFund } from '../queries';
import { AccountOverlap } from './AccountOverlap';
import { Composition } from './Composition';
import { About, Figures } from './Facts';
import { SimilarFunds } from './SimilarFunds';

export function FundDetails({ fund }) {
  return (
    <>
      <Columns>
        <Composition fund={fund} field="top_holdings" />
        <Composition fund={fund} field="top_sectors" />
      </Columns>
      <Columns>
        <Figures fund={fund} />
        <About fund={fund} />
      </Columns>
    </>
  );
}

/** On a phone all of a fund's research follows its card, which also shows any failure to load it. */
export function PhoneFundDetails({ instrument, account }) {
  const query = useFund(instrument.symbol);
  if (useIsDesktop() || !query.data) return null;
  return (
    <QueryView query={query} quiet>
      {fund => (
        <Stack gap={space.xl}>
          {account && <AccountOverlap account={account} symbol={fund.symbol} />}
          <FundDetails fund={fund} />
          <SimilarFunds fund={fund} />
        </Stack>
      )}
    </QueryView>
  );
}
