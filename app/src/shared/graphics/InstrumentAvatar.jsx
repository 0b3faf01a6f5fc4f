import { parseOptionSymbol } from '@brolga/core/instruments/optionSymbol';
import { marketOf, tickerOf } from '@brolga/core/instruments/symbols';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../theme';
import { useKit } from '../kitContext';
import { Circle, Letters } from './avatars';
import { CoinIcon } from './CoinIcon';

const hashOf = text => [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 9973, 0);

/** Two letters on a colour that the ticker always gets, under the coin's icon where it has one. */
export function InstrumentAvatar({ symbol, size = 36 }) {
  const { colors } = useTheme();
  const { serverUrl } = useKit();
  const ticker = parseOptionSymbol(symbol)?.underlying ?? tickerOf(symbol);
  return (
    <Circle size={size} color={colors.avatars[hashOf(ticker) % colors.avatars.length]}>
      <Letters size={size} tone="onAvatar">
        {ticker.slice(0, 2)}
      </Letters>
      {marketOf(symbol) === 'CRYPTO' && (
        <View style={[StyleSheet.absoluteFill, styles.round]}>
          <CoinIcon uri={`${serverUrl}/v1/coins/${encodeURIComponent(symbol)}/icon`} size={size} />
        </View>
      )}
    </Circle>
  );
}

const styles = StyleSheet.create({ round: { borderRadius: radius.pill, overflow: 'hidden' } });
