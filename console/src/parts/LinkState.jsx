import { useTranslation } from 'react-i18next';
import { Badge } from '../kit';

const TONES = { up: 'gain', connecting: 'gold', down: 'loss' };

export function LinkState({ state }) {
  const { t } = useTranslation('links');
  return <Badge title={t(`states.${state}`)} tone={TONES[state]} />;
}
