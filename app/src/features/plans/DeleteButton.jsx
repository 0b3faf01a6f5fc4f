import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { queryClient, refreshAccount } from '../../services/cache/queryClient';
import { IconButton, showFailure, showToast, useConfirmDestructive } from '../../shared';
import { deleteSource } from './queries';

/** Deletes a plan or a basket, after a question. `kind` is plans or baskets. */
export function DeleteButton({ kind, source }) {
  const { t } = useTranslation(kind);
  const confirm = useConfirmDestructive();

  async function remove() {
    if (!(await confirm(t('delete.ask'), t('delete.keeps'), t('delete.confirm')))) return;
    await deleteSource(kind, source);
    openPath(pathTo.invest({ tab: kind }));
    queryClient.removeQueries({ queryKey: [kind, source.id] });
    refreshAccount(source.account_id);
    showToast(t('delete.done'));
  }

  return <IconButton icon="trash-can-outline" label={t('delete.label')} onPress={() => remove().catch(showFailure)} />;
}
