import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { EmptyState, TextLink } from '../../shared';

export function NoAccount({ style }) {
  const { t } = useTranslation('accounts');
  return (
    <EmptyState
      icon="wallet-plus-outline"
      title={t('none.title')}
      message={t('none.message')}
      action={{ title: t('open'), onPress: () => openPath(pathTo.onboarding()) }}
      style={style}
    >
      <TextLink title={t('none.practise')} onPress={() => openPath(pathTo.paper())} />
    </EmptyState>
  );
}
