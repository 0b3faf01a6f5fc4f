import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { openPath, pathTo } from '../../navigation';
import { itemsOf, QueryView, Section, TextLink } from '../../shared';
import { byValue, usePositions } from '../accounts';
import { PositionList } from '../portfolio';

const SHOWN = 5;
const WIDTH_FOR_TABLE = 1400;

export function LargestHoldings({ account }) {
  const { t } = useTranslation('home');
  const { width } = useWindowDimensions();
  const query = usePositions(account.id);
  const largest = [...itemsOf(query.data)].sort(byValue).slice(0, SHOWN);
  if (largest.length === 0) return null;
  const openPortfolio = () => openPath(pathTo.portfolio({ tab: 'positions', account: account.id }));
  return (
    <Section
      title={t('largest')}
      gap={0}
      trailing={<TextLink title={t('allHoldings')} icon="arrow-right" onPress={openPortfolio} />}
    >
      <QueryView query={query} quiet>
        {() => <PositionList positions={largest} label={t('largest')} asRows={width < WIDTH_FOR_TABLE} />}
      </QueryView>
    </Section>
  );
}
