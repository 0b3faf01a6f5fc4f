import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, ScrollBody } from '../../shared';
import { useReport } from './queries';

/** A report for dates that the holder types. It is not asked for while they are refused. */
export function DatedReport({ name, account, params, isRefused, controls, children }) {
  const { t } = useTranslation('reports');
  const query = useReport(account, name, params, { enabled: !isRefused });
  return (
    <ScrollBody onRefresh={async () => isRefused || query.refetch()}>
      {controls}
      {isRefused ? (
        <EmptyState icon="calendar-blank-outline" title={t(`${name}.noDate`)} message={t(`${name}.noDateHint`)} />
      ) : (
        <QueryView query={query}>{children}</QueryView>
      )}
    </ScrollBody>
  );
}
