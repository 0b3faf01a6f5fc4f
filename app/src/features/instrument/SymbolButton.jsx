import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Tappable, Text } from '../../shared';
import { sizes } from '../../theme';
import { titleOf } from './figures';
import { InstrumentPicker } from './InstrumentPicker';

const nameOf = instrument => (instrument.market === 'ASX' ? instrument.symbol : titleOf(instrument));

/** A screen's title that names an instrument and swaps it for another. ASX symbols keep their ".AX" here. */
export function SymbolButton({ instrument, title = nameOf(instrument), onPick, filter, badge }) {
  const { t } = useTranslation('instrument');
  const [isPicking, setIsPicking] = useState(false);
  const isOption = instrument.class === 'option';
  return (
    <>
      <Tappable
        accessibilityHint={t('change')}
        aria-haspopup="dialog"
        onPress={() => setIsPicking(true)}
        style={styles.target}
      >
        <Row gap={2} wrap>
          <Row gap={0} style={styles.title}>
            <Text variant={isOption ? 'lead' : 'title'} numberOfLines={isOption ? 2 : 1} style={styles.title}>
              {title}
            </Text>
            <Icon name="menu-down" />
          </Row>
          {badge}
        </Row>
        {!isOption && (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {instrument.name}
          </Text>
        )}
      </Tappable>
      <InstrumentPicker visible={isPicking} filter={filter} onPick={onPick} onClose={() => setIsPicking(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, flexShrink: 1, justifyContent: 'center' },
  title: { flexShrink: 1 },
});
