import { SCOPES } from '@brolga/core/reports/inputs';
import { firstDayOf, lastDayOf } from '@brolga/core/tax/years';
import { useTranslation } from 'react-i18next';
import { Divider, PageSkeleton, QueryView, Row, Screen, Segmented, Stack, Tabs } from '../../shared';
import { space, useIsDesktop } from '../../theme';
import { AccountSwitcher, UnlessMasked, WithAccount } from '../accounts';
import { DownloadButton } from './DownloadButton';
import { ExportReport } from './ExportReport';
import { GainsReport } from './GainsReport';
import { ShareRow } from './parts';
import { A_DAY, A_YEAR, DAYS_FOR_A_PROGRAM } from './periods';
import { reportFile, useReportChoices } from './queries';
import { TaxStatement } from './TaxStatement';
import { ValuationReport } from './ValuationReport';
import { YearEndReport } from './YearEndReport';

const SIDEBAR = { width: 340, paddingTop: space.sm };
const REPORTS = [
  { name: 'year-end', View: YearEndReport, formats: ['zip'] },
  { name: 'tax', View: TaxStatement, formats: ['pdf'], isOfAllAssets: true },
  { name: 'capital-gains', View: GainsReport, formats: ['csv', 'pdf'] },
  { name: 'valuation', View: ValuationReport, formats: ['csv', 'pdf'], period: A_DAY },
  { name: 'export', View: ExportReport, formats: ['zip'], period: DAYS_FOR_A_PROGRAM, isOfAllAssets: true },
];

function Report({ account, report, calendar: { years, today }, chosen, choose }) {
  const { name, View, formats, period = A_YEAR, isOfAllAssets } = report;
  const { t } = useTranslation('reports');
  const isDesktop = useIsDesktop();
  // The last completed year is the one that an accountant asks for.
  const year = years.find(each => String(each) === chosen.year) ?? years[1] ?? years[0];
  const scope = SCOPES.find(each => each === chosen.scope) ?? SCOPES[0];
  const calendar = { years, today, firstDay: firstDayOf(years.at(-1)) };
  const lastDay = lastDayOf(year) < today ? lastDayOf(year) : today;
  const params = { ...period.params(chosen, { year, lastDay }), ...(!isOfAllAssets && { scope }) };
  const errors = period.errors(params, calendar);
  const isRefused = Object.values(errors).some(Boolean);

  const controls = (
    <Stack gap={space.sm}>
      <period.Fields params={params} errors={errors} calendar={calendar} choose={choose} />
      {!isOfAllAssets && (
        <Segmented
          label={t('scope.label')}
          hideLabel
          options={SCOPES.map(value => ({ value, label: t(`scope.${value}`) }))}
          value={scope}
          onChange={each => choose({ scope: each })}
        />
      )}
    </Stack>
  );

  const downloads = formats.map(format => (
    <DownloadButton
      key={format}
      title={t([`download.${name}`, `download.${format}`])}
      variant={format === 'csv' ? 'secondary' : 'primary'}
      grow={!isDesktop}
      disabled={isRefused}
      {...reportFile(account, name, format, params)}
    />
  ));

  if (isDesktop) {
    return (
      <Row grow gap={0} align="stretch" style={{ paddingTop: space.sm }}>
        <Stack padded gap={space.lg} style={SIDEBAR}>
          {controls}
          <Stack gap={space.sm}>{downloads}</Stack>
          <ShareRow />
        </Stack>
        <Stack grow>
          <UnlessMasked>
            <View account={account} params={params} isRefused={isRefused} choose={choose} />
          </UnlessMasked>
        </Stack>
      </Row>
    );
  }
  return (
    <UnlessMasked>
      <View account={account} params={params} isRefused={isRefused} choose={choose} controls={controls} />
      <Divider />
      <Row padded style={{ paddingVertical: space.md }}>
        {downloads}
      </Row>
    </UnlessMasked>
  );
}

function AccountReports(props) {
  return (
    <QueryView query={useReportChoices(props.account)} skeleton={<PageSkeleton padded />} quiet>
      {calendar => <Report calendar={calendar} {...props} />}
    </QueryView>
  );
}

export function ReportsScreen({ route, navigation }) {
  const { t } = useTranslation('reports');
  const chosen = route.params ?? {};
  const report = REPORTS.find(({ name }) => name === chosen.tab) ?? REPORTS[0];
  const header = (
    <>
      <Row padded>
        <AccountSwitcher realOnly />
      </Row>
      <Tabs
        label={t('title')}
        options={REPORTS.map(({ name }) => ({ value: name, label: t(`tabs.${name}`) }))}
        value={report.name}
        onChange={tab => navigation.setParams({ tab })}
      />
    </>
  );
  return (
    <Screen title={t('title')} header={header} width="wide" scroll={false}>
      <WithAccount realOnly>
        {account => <AccountReports account={account} report={report} chosen={chosen} choose={navigation.setParams} />}
      </WithAccount>
    </Screen>
  );
}
