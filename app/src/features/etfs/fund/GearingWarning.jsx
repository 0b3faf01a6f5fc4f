import { useTranslation } from 'react-i18next';
import { isGeared } from '@brolga/core/catalogue/gearing';
import { Banner } from '../../../shared';
import { useFund } from '../queries';

/** Shows at once from the instrument's own flag, and becomes more exact when the research arrives. */
export function GearingWarning({ instrument }) {
  const { t } = useTranslation('etfs');
  const gearing = useFund(instrument.symbol).data?.gearing;
  if (!instrument.leveraged) return null;
  const kind = isGeared(gearing) ? gearing : 'either';
  return <Banner tone="risk" title={t(`gearing.${kind}`)} message={t(`gearing.${kind}Risk`)} />;
}
