import { feesOver } from '@brolga/core/catalogue/fundFees';
import { formatDecimal, formatMoney } from '@brolga/core/format';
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
  StatRow,
  Text,
} from '../../../shared';
import { space } from '../../../theme';
import { useFund } from '../queries';
import { SmallPrint } from '../SmallPrint';
import { fieldText, fieldTone, sourceText } from '../wording';
import { GearingWarning } from './GearingWarning';

const HEADLINES = ['expense_ratio_pct', 'holdings_count', 'return_1y_pct'];
const SECTORS_SHOWN = 3;

/** One line for each source, naming the figures that came from it. */
function Sources({ fund }) {
  const { t } = useTranslation('etfs');
  const sourced = [...HEADLINES, 'top_sectors']
    .filter(field => fund.sources[field])
    .map(field => ({ figure: t(`fields.${field}`), source: sourceText(t, fund.sources[field]) }));
  const figuresFrom = source =>
    sourced
      .filter(each => each.source === source)
      .map(each => each.figure)
      .join(', ');
  return (
    <Stack gap={2}>
      {[...new Set(sourced.map(each => each.source))].map(source => (
        <SmallPrint key={source}>{t('source.of', { figures: figuresFrom(source), source })}</SmallPrint>
      ))}
    </Stack>
  );
}

function TopSectors({ sectors }) {
  const { t } = useTranslation('etfs');
  const label = t('fields.top_sectors');
  if (!sectors) return <Stat label={label} value={t('notAvailable')} tone="muted" variant="label" />;
  const parts = sectors
    .slice(0, SECTORS_SHOWN)
    .map(({ name, weight_pct }) => ({ label: name, value: weight_pct, note: `${formatDecimal(weight_pct, 0)}%` }));
  return (
    <Stack role="group" aria-label={label} gap={6}>
      <SmallPrint>{label}</SmallPrint>
      <AllocationBar parts={parts} total={100} />
    </Stack>
  );
}

function Research({ fund }) {
  const { t } = useTranslation('etfs');
  const fee = fund.expense_ratio_pct;
  const hints = {
    expense_ratio_pct: fee !== null && t('fund.feeInDollars', { amount: formatMoney(feesOver(1, fee), fund.currency) }),
  };
  return (
    <Stack gap={space.md}>
      <Text variant="label" tone="muted">
        {fund.summary}
      </Text>
      <StatRow>
        {HEADLINES.map(field => (
          <Stat
            key={field}
            label={t(`fields.${field}`)}
            value={fieldText(t, fund, field)}
            tone={fieldTone(fund, field)}
            variant={fund[field] === null ? 'label' : 'heading'}
            hint={hints[field]}
          />
        ))}
      </StatRow>
      <TopSectors sectors={fund.top_sectors} />
      <Sources fund={fund} />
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
          {fund => <Research fund={fund} />}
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
