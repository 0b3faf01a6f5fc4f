import { useTheme } from '../../theme';
import { Circle, Letters } from './avatars';

const hashOf = text => [...text].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 9973, 0);

/** Two letters on a colour that the ticker always gets. An option looks like its underlying. */
export function InstrumentAvatar({ symbol, size = 36 }) {
  const { colors } = useTheme();
  const ticker = symbol.replace(/(\.AX|-USD|\d{6}[CP]\d{8})$/, '');
  return (
    <Circle size={size} color={colors.avatars[hashOf(ticker) % colors.avatars.length]}>
      <Letters size={size} tone="onAvatar">
        {ticker.slice(0, 2)}
      </Letters>
    </Circle>
  );
}
