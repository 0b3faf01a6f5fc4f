import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../shared';
import { can } from '../accounts';
import { DeleteButton } from './DeleteButton';
import { WithSource } from './WithSource';

/** The page of a plan or a basket: `children(source, account)` above `footer(source)`. */
export function SourceScreen({ kind, id, footer, children }) {
  const { t } = useTranslation(kind);
  return (
    <WithSource kind={kind} id={id} title={t('title')}>
      {(source, { account, query }) => (
        <Screen
          title={t('title')}
          width="wide"
          onRefresh={query.refetch}
          actions={can(account, 'trade') && <DeleteButton kind={kind} source={source} />}
          footer={can(account, 'trade') && footer(source)}
        >
          <QueryView query={query}>{() => children(source, account)}</QueryView>
        </Screen>
      )}
    </WithSource>
  );
}
