import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api';

export const useMe = () => useQuery({ queryKey: ['me'], queryFn: () => api.get('/me') });
