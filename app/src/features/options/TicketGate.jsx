import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Banner, Button, FieldError, Stack } from '../../shared';
import { space } from '../../theme';
import { IfCan } from '../accounts';
import { useEnterPaper } from '../paper';

export function TicketGate({ account }) {
  const { t } = useTranslation('options', { keyPrefix: 'gate' });
  const enterPaper = useEnterPaper();
  return (
    <Stack gap={space.sm}>
      <Banner title={t('title', { name: account.name })} message={t('message')} />
      <IfCan account={account} action="manage">
        <Button title={t('turnOn')} onPress={() => openPath(pathTo.optionsAccess())} />
      </IfCan>
      <Button title={t('practise')} variant="secondary" loading={enterPaper.isPending} onPress={enterPaper.mutate} />
      <FieldError>{enterPaper.error?.message}</FieldError>
    </Stack>
  );
}
