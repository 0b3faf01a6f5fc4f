import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../shared';
import { useApplication } from './queries';

/** Stands in for a screen until its application has loaded. */
export function WithApplication({ id, children }) {
  const { t } = useTranslation('onboarding');
  const query = useApplication(id);
  if (query.data) return children(query.data);
  return (
    <Screen title={t('overview')} width="narrow">
      <QueryView query={query} />
    </Screen>
  );
}
