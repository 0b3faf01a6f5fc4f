import { useIsFetching } from '@tanstack/react-query';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterPaint, Columns, ListSkeleton, QueryView, Section, Stack } from '../../../shared';
import { space } from '../../../theme';
import { useFund } from '../queries';
import { SourceNotes } from '../SourceNotes';
import { withUsDomicile } from '../withUsDomicile';
import { About, Documents } from './About';
import { AccountOverlap } from './AccountOverlap';
import { Unknowns, useCitations } from './citations';
import { Composition, Countries } from './Composition';
import { knownOf, PAGE, RETURNS } from './pageFields';
import { Returns } from './Returns';
import { SimilarFunds } from './SimilarFunds';
import { withStandIn } from './withStandIn';

/** Side by side on a desktop, where a part that is alone takes the whole width. */
function Pair({ children }) {
  const parts = Children.toArray(children);
  return parts.length > 0 && <Columns gap={space.xl}>{parts}</Columns>;
}

function Details({ fund, account }) {
  const { t } = useTranslation('etfs');
  const citations = useCitations(fund, PAGE);
  const about = { fund, citations };
  return (
    <Stack gap={space.xl}>
      {account && <AccountOverlap account={account} symbol={fund.symbol} />}
      <Pair>
        {knownOf(fund, RETURNS).length > 0 && <Returns {...about} />}
        {fund.countries && <Countries {...about} />}
      </Pair>
      <Pair>
        {knownOf(fund, ['top_holdings', 'top_sectors']).map(field => (
          <Composition key={field} field={field} {...about} />
        ))}
      </Pair>
      <Pair>
        <About {...about} />
        <Stack gap={space.xl}>
          <Documents {...about} />
          <Section title={t('page.sources')} gap={space.md}>
            <SourceNotes footnotes={citations.footnotes} />
            <Unknowns fund={fund} fields={PAGE} />
          </Section>
        </Stack>
      </Pair>
      <SimilarFunds fund={fund} account={account} />
    </Stack>
  );
}

/** The chart and figures above come first. */
function AfterTheRest({ symbol, children }) {
  const predicate = ({ queryKey, state }) => queryKey.includes(symbol) && state.data === undefined;
  return (
    <AfterPaint
      isReady={useIsFetching({ predicate }) === 0}
      fallback={<ListSkeleton rows={3} avatar={false} padded={false} />}
    >
      {children}
    </AfterPaint>
  );
}

/** The research that follows a fund's card. The card shows it loading, or failing to. */
export function FundDetails({ instrument, account }) {
  const query = useFund(instrument.symbol);
  if (!query.data) return null;
  return (
    <AfterTheRest symbol={instrument.symbol}>
      <QueryView query={query} quiet>
        {fund => <Details fund={withStandIn(withUsDomicile(fund))} account={account} />}
      </QueryView>
    </AfterTheRest>
  );
}
