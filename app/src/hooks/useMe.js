import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

export const ME_QUERY = { queryKey: ['me'], queryFn: () => api.get('/me') };

export const useMe = () => useQuery(ME_QUERY);
