import { api } from '../../services/api';

export const requestChallenge = subject => api.post('/approvals/challenges', { subject });
