import { downloadFile } from '../../services/api/download';
import { isPaper, useAccountList } from '../accounts';

export const useActivity = (account, currency) => useAccountList(account.id, 'activity', { params: { currency } });

export const downloadActivity = (account, currency) =>
  downloadFile(
    `/accounts/${account.id}/activity.csv${currency ? `?currency=${currency}` : ''}`,
    isPaper(account) ? 'brolga-paper-activity.csv' : 'brolga-activity.csv',
  );
