import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Badge, InstrumentAvatar, ListRow } from '../../shared';
import { titleOf } from './figures';
import { rememberInstrument } from './queries';

/** Hundreds of tickers exist in both countries, so an Australian listing says that it is one. */
export function ListingBadge({ instrument }) {
  const { t } = useTranslation('instrument');
  if (instrument.sample) return <Badge title={t('sample')} tone="gold" />;
  return instrument.market === 'ASX' ? <Badge title={t('markets.ASX')} /> : null;
}

function Naming({ instrument, badge, ...row }) {
  return (
    <ListRow
      leading={<InstrumentAvatar symbol={instrument.symbol} />}
      title={titleOf(instrument)}
      badge={badge ?? <ListingBadge instrument={instrument} />}
      subtitle={instrument.class === 'option' ? instrument.symbol : instrument.name}
      clip={instrument.class !== 'option'}
      {...row}
    />
  );
}

/** A list row that names an instrument and, unless told otherwise, opens it. */
export function InstrumentRow({ instrument, onPress, ...row }) {
  function press() {
    rememberInstrument(instrument);
    if (onPress) onPress(instrument);
    else openPath(pathTo.instrument(instrument.symbol));
  }
  return <Naming instrument={instrument} onPress={press} {...row} />;
}

/** The same as the first cell of a table's row. */
export function InstrumentCell(props) {
  return <Naming padded={false} style={{ flex: 1, minHeight: 0, paddingVertical: 2 }} {...props} />;
}
