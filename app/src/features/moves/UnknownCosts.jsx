import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Banner, itemsOf } from '../../shared';
import { can } from '../accounts';
import { symbolsText } from './labels';
import { useUncosted } from './queries';

/** Asks for the costs that are missing from what has arrived in an account, or in one `instrument` of it. */
export function UnknownCosts({ account, instrument }) {
  const { t } = useTranslation('moves');
  const arrived = itemsOf(useUncosted(account, instrument?.symbol).data).filter(({ status }) => status === 'done');
  if (arrived.length === 0) return null;
  const holdings = [...new Map(arrived.map(transfer => [transfer.symbol, transfer])).values()];
  const [next] = holdings;
  const action = { title: t('costs.addFor', next), onPress: () => openPath(pathTo.holdingCosts(next.id)) };
  return (
    <Banner
      icon="help-circle-outline"
      title={t('costs.unknown', { count: holdings.length, symbols: symbolsText(t, holdings) })}
      message={t('costs.why')}
      action={can(account, 'move') ? action : undefined}
    />
  );
}
