import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Bleed, ListRow } from '../../shared';
import { CaseRow } from './CaseRow';
import { useCases } from './queries';

function QueryRow({ about, id }) {
  const { t } = useTranslation('help');
  const supportCase = useCases({ about_id: id }).data?.items[0];
  return (
    <Bleed>
      {supportCase ? (
        <CaseRow supportCase={supportCase} title={t('case.title')} />
      ) : (
        <ListRow
          icon="message-text-outline"
          title={t(`ask.${about}`)}
          chevron
          onPress={() => openPath(pathTo.newSupportCase(about, id))}
        />
      )}
    </Bleed>
  );
}

export const QueryOrderRow = ({ order }) => <QueryRow about="order" id={order.id} />;
export const QueryTransferRow = ({ transfer }) => <QueryRow about="transfer" id={transfer.id} />;
