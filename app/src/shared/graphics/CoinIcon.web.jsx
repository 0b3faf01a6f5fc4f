import { Image } from 'react-native';

export const CoinIcon = ({ uri, size }) => <Image key={uri} source={{ uri }} style={{ width: size, height: size }} />;
