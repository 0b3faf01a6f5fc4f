import { formatDate } from '@brolga/core/calendar/dates';
import { formatDecimal, formatQty, formatSigned } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { useTranslation } from 'react-i18next';
import { Badge, Panel, Shortened, Text, ValueRow } from '../../shared';
import { DatedReport } from './DatedReport';
import { SmallPrint } from './parts';

function LeftOut({ exported: { left_out: changes, left_out_count: count } }) {
  const { t } = useTranslation('reports', { keyPrefix: 'export' });
  return (
    <Panel title={t('byHand')} trailing={<Badge title={formatDecimal(count, 0)} tone="gold" />}>
      <Text variant="small" tone="muted">
        {t('byHandHint')}
      </Text>
      <Shortened items={changes} first={5}>
        {shown =>
          shown.map(({ date, type, symbol, qty }, index) => (
            <ValueRow
              key={index}
              label={`${tickerOf(symbol)} · ${type}`}
              hint={formatDate(date)}
              value={Number(qty) ? formatSigned(qty, formatQty) : t('sameUnits')}
            />
          ))
        }
      </Shortened>
    </Panel>
  );
}

function Export({ exported }) {
  const { t } = useTranslation('reports', { keyPrefix: 'export' });
  return (
    <>
      <Panel title={t('files')}>
        {exported.files.map(({ name, lines }) => (
          <ValueRow key={name} label={name} value={t('lines', { count: lines, shown: formatDecimal(lines, 0) })} />
        ))}
      </Panel>
      {exported.left_out_count > 0 && <LeftOut exported={exported} />}
      <SmallPrint notes={exported.notes} />
    </>
  );
}

export const ExportReport = props => (
  <DatedReport name="export" {...props}>
    {exported => <Export exported={exported} />}
  </DatedReport>
);
