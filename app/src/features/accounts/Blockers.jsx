import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Button, Panel, Row, Text } from '../../shared';
import { useMaskWithin } from './masking';

/** What must be dealt with before an account is closed or a login deleted. */
export function Blockers({ blockers, accountId }) {
  const { t } = useTranslation('accounts', { keyPrefix: 'blockers' });
  const maskWithin = useMaskWithin();
  return (
    <Panel title={t('title')}>
      {blockers.map((blocker, index) => (
        <Text key={index} variant="label">
          {maskWithin(blocker)}
        </Text>
      ))}
      <Row>
        <Button
          title={t('positions')}
          size="medium"
          variant="outline"
          grow
          onPress={() => openPath(pathTo.portfolio({ tab: 'positions', account: accountId }))}
        />
        <Button
          title={t('cash')}
          size="medium"
          variant="outline"
          grow
          onPress={() => openPath(pathTo.cash({ account: accountId }))}
        />
      </Row>
    </Panel>
  );
}
