import { useQuery } from '@tanstack/react-query';
import { guestApi } from '../services/api';

const UNKNOWN = {};
// A hold after a restore begins and ends while the app is open.
const RECHECK_MS = 60_000;

/** What the server says about itself, such as its version and whether its prices are simulated. */
export const useServerInfo = () =>
  useQuery({
    queryKey: ['about'],
    queryFn: () => guestApi.get('/about'),
    staleTime: RECHECK_MS,
    refetchInterval: RECHECK_MS,
  }).data ?? UNKNOWN;
