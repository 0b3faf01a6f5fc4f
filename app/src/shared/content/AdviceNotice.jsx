import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Text } from '../basics/Text';
import { Tappable } from '../buttons/Tappable';
import { Stack } from '../basics/layout';
import { useKit } from '../kitContext';

/** Goes wherever market data does. Where the server's prices are simulated, it says that too. */
export function AdviceNotice() {
  const { t } = useTranslation('kit');
  const { simulationUrl } = useKit();
  return (
    <Stack gap={0} align="center" style={styles.notice}>
      <Text variant="caption" tone="muted" align="center">
        {t('generalAdvice')}
      </Text>
      {Boolean(simulationUrl) && (
        <Tappable onPress={() => Linking.openURL(simulationUrl)} hitSlop={10} style={styles.link}>
          <Text variant="caption" weight="semibold" tone="gold" align="center">
            {t('simulatedPrices')}
          </Text>
        </Tappable>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: space.xs, paddingHorizontal: space.md },
  link: { minHeight: 24, justifyContent: 'center' },
});
