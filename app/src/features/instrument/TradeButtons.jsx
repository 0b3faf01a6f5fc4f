import { isOptionUnderlying } from '@brolga/core/instruments/symbols';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks';
import { openPath, pathTo } from '../../navigation';
import { Button, Icon, Row, Tappable, Text } from '../../shared';
import { sizes } from '../../theme';
import { can, useCurrentAccount } from '../accounts';
import { useOpenTicket } from './useOpenTicket';

export function ChainButton({ instrument }) {
  const { t } = useTranslation('instrument');
  const underlying = isOptionUnderlying(instrument) ? instrument.symbol : instrument.underlying;
  if (!underlying) return null;
  return (
    <Tappable label={t('optionsChain')} onPress={() => openPath(pathTo.optionsChain(underlying))} style={styles.chain}>
      <Icon name="table-large" />
      <Text variant="caption" weight="medium">
        {t('options')}
      </Text>
    </Tappable>
  );
}

export function TradeButtons({ instrument }) {
  const { t } = useTranslation('instrument');
  const openTicket = useOpenTicket();
  const { account } = useCurrentAccount();
  const isDisabled = useIsOffline() || !can(account, 'trade') || instrument.state === 'delisted';
  return (
    <Row>
      <ChainButton instrument={instrument} />
      {['buy', 'sell'].map(side => (
        <Button
          key={side}
          title={t(side)}
          variant={side}
          disabled={isDisabled}
          grow
          onPress={() => openTicket(instrument.symbol, side)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chain: { minWidth: 52, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center', gap: 1 },
});
