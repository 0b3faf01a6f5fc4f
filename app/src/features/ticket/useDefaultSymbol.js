import { useQuery } from '@tanstack/react-query';
import i18next from 'i18next';
import { api } from '../../services/api';

async function findDefault() {
  const watched = (await api.get('/watchlist')).items[0];
  const instrument = watched ?? (await api.get('/instruments', { params: { limit: 1 } })).items[0];
  if (!instrument) throw new Error(i18next.t('search:noneListed'));
  return instrument.symbol;
}

/** What the Trade tab shows the first time: the top of the watchlist, or else the best-known listing. */
export const useDefaultSymbol = options => useQuery({ queryKey: ['default-symbol'], queryFn: findDefault, ...options });
