import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Sheet, Tappable, Text } from '../../../shared';
import { sizes, space } from '../../../theme';
import { heldShareText, standInsText } from '../overlapWording';
import { useAccountOverlap } from '../queries';
import { OverlapDetails } from './AccountOverlap';
import { GearingWarning } from './GearingWarning';

const LINE = { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm };

function OverlapLine({ account, symbol }) {
  const { t } = useTranslation('etfs');
  const [isOpen, setOpen] = useState(false);
  const { data: overlap } = useAccountOverlap(account, symbol);
  if (!overlap?.shared.length) return null;
  const standIns = standInsText(t, overlap.lists);
  return (
    <>
      <Tappable style={LINE} onPress={() => setOpen(true)}>
        <Icon name="set-center" tone="gold" />
        <Text variant="small" grow>
          {t('overlap.short', { share: heldShareText(t, overlap.owned_pct, overlap.is_partial, overlap.positions) })}
          {standIns && `. ${standIns}`}
        </Text>
        <Icon name="chevron-right" tone="muted" />
      </Tappable>
      <Sheet visible={isOpen} title={t('overlap.title')} onClose={() => setOpen(false)}>
        <OverlapDetails overlap={overlap} />
      </Sheet>
    </>
  );
}

export function TicketNotes({ account, instrument, order }) {
  if (order.side !== 'buy') return null;
  return (
    <>
      <GearingWarning instrument={instrument} />
      {account && <OverlapLine account={account} symbol={instrument.symbol} />}
    </>
  );
}
