import { useQuery } from '@tanstack/react-query';
import { guestApi } from '../services/api';

const UNKNOWN = {};

/** What the server says about itself, such as its version and whether its prices are simulated. */
export const useServerInfo = () =>
  useQuery({ queryKey: ['about'], queryFn: () => guestApi.get('/about'), staleTime: Infinity }).data ?? UNKNOWN;
