import { feesOver } from '@brolga/core/catalogue/fundFees';
import { formatDecimal, formatMoney } from '@brolga/core/format';
import { dec } from '@brolga/core/money';
import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../../navigation';
import {
  AllocationBar,
  Badge,
  Banner,
  Bone,
  Button,
  Panel,
  QueryView,
  Row,
  Skeleton,
  Stack,
  Stat,
  Text,
} from '../../../shared';
import { space, useHasLargeText } from '../../../theme';
import { useFund } from '../queries';
import { SmallPrint } from '../SmallPrint';
import { SourceNotes } from '../SourceNotes';
import { fieldText, fieldTone } from '../wording';
import { Cited, Unknowns, useCitations } from './citations';
import { GearingWarning } from './GearingWarning';
import { CARD, HEADLINES, knownOf } from './pageFields';

const SECTORS_SHOWN = 3;
const SIZE_DIGITS = 3;

function Headlines({ fund, citations }) {
  const { t } = useTranslation('etfs');
  const widths = useHasLargeText() ? ['50%', '50%'] : ['37%', '33%', '30%'];
  const brief = { ...fund, net_assets: fund.net_assets && dec(fund.net_assets).prec(SIZE_DIGITS) };
  const hintOf = field =>
    [
      field === 'expense_ratio_pct' &&
        t('page.feeInDollars', { amount: formatMoney(feesOver(1, fund[field]), fund.currency) }),
      field === 'yield_pct' && fund.distributions,
      citations.ageOf(field),
    ]
      .filter(Boolean)
      .join('\n');
  return (
    <Row wrap gap={0} align="flex-start" style={{ rowGap: space.md }}>
      {knownOf(fund, HEADLINES).map((field, at) => (
        <Stack key={field} style={{ width: widths[at % widths.length], paddingRight: 2 }}>
          <Stat
            label={t(`fields.${field}`)}
            hint={hintOf(field)}
            value={
              <Cited field={field} citations={citations} variant="heading" tone={fieldTone(fund, field)}>
                {fieldText(t, brief, field)}
              </Cited>
            }
          />
        </Stack>
      ))}
    </Row>
  );
}

function TopSectors({ sectors, citations }) {
  const { t } = useTranslation('etfs');
  const label = t('fields.top_sectors');
  const parts = sectors
    .slice(0, SECTORS_SHOWN)
    .map(({ name, weight_pct }) => ({ label: name, value: weight_pct, note: `${formatDecimal(weight_pct, 0)}%` }));
  return (
    <Stack role="group" aria-label={label} gap={6}>
      <Row justify="space-between" wrap>
        <SmallPrint>{citations.cite(label, 'top_sectors')}</SmallPrint>
        <SmallPrint>{citations.ageOf('top_sectors')}</SmallPrint>
      </Row>
      <AllocationBar parts={parts} total={100} />
    </Stack>
  );
}

/** On the fund's own page, the footnotes and what is unknown come after the rest of the research. */
function Research({ fund, compact }) {
  const citations = useCitations(fund, CARD);
  return (
    <Stack gap={space.lg}>
      <Text variant={compact ? 'label' : 'body'}>{fund.summary}</Text>
      <Headlines fund={fund} citations={citations} />
      {fund.top_sectors && <TopSectors sectors={fund.top_sectors} citations={citations} />}
      {compact && <Unknowns fund={fund} fields={CARD} />}
      {compact && <SourceNotes footnotes={citations.footnotes} />}
    </Stack>
  );
}

const SKELETON = (
  <Skeleton>
    <Stack gap={space.md}>
      <Bone height={72} />
      <Bone height={44} />
      <Bone height={36} />
    </Stack>
  </Skeleton>
);

/** `compact` is for the column under the desktop ticket, which has its own warning. */
export function ResearchCard({ instrument, compact }) {
  const { t } = useTranslation('etfs');
  const { symbol } = instrument;
  return (
    <>
      {!compact && <GearingWarning instrument={instrument} />}
      {instrument.sample && <Banner icon="flask-outline" title={t('fund.sample')} message={t('fund.sampleNote')} />}
      <Panel title={t('fund.research')} trailing={<Badge tone="gold" title={t('zeroBrokerage')} />} gap={space.md}>
        <QueryView query={useFund(symbol)} skeleton={SKELETON} quiet>
          {fund => <Research fund={fund} compact={compact} />}
        </QueryView>
        <Row gap={space.sm}>
          {compact && (
            <Button
              size="small"
              variant="outline"
              grow
              title={t('fund.more')}
              onPress={() => openPath(pathTo.instrument(symbol))}
            />
          )}
          <Button
            size="small"
            variant="outline"
            grow
            icon="compare-horizontal"
            title={t('compare.action')}
            onPress={() => openPath(pathTo.compare({ symbols: symbol }))}
          />
        </Row>
      </Panel>
    </>
  );
}
