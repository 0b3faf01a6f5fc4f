import { useTranslation } from 'react-i18next';
import { useServerInfo } from '../../hooks';

/** The two legal entities' names, or undefined until the server has given them. */
export function useEntities() {
  const { broker_name: broker, crypto_provider_name: provider } = useServerInfo();
  return provider && { broker, provider };
}

export function useEntitiesStatement() {
  const { t } = useTranslation('disclosures');
  const entities = useEntities();
  return entities && t('entities', entities);
}
