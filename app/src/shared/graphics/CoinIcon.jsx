import { useQuery } from '@tanstack/react-query';
import { SvgXml } from 'react-native-svg';

async function readSvg(uri) {
  const response = await fetch(uri);
  return response.ok ? response.text() : null;
}

/** A phone's Image cannot draw SVG, and SvgUri would fetch again each time a list reuses the row. */
export function CoinIcon({ uri, size }) {
  const { data } = useQuery({
    queryKey: ['coin-icon', uri],
    queryFn: () => readSvg(uri),
    staleTime: Infinity,
    meta: { persist: false },
  });
  return data ? <SvgXml xml={data} width={size} height={size} /> : null;
}
