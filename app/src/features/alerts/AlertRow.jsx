import { isMetBy, percentAway } from '@brolga/core/alerts/alert';
import { formatPercent, formatPrice } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { useIsOffline, useQuote } from '../../hooks';
import { quoteBoard } from '../../services/socket/quoteBoard';
import { Badge, formatMoment, IconButton, ListRow, Row, showFailure, showToast, Stack, Text } from '../../shared';
import { space } from '../../theme';
import { InstrumentRow, titleOf } from '../instrument';
import { useDeleteAlert, useRearmAlert } from './queries';

function Progress({ alert }) {
  const { t } = useTranslation('alerts');
  const isArmed = alert.state === 'armed';
  const last = useQuote(isArmed ? alert.symbol : undefined, quote => quote.last);
  return (
    <Text variant="small" tone="muted" numeric>
      {isArmed
        ? last && t('now', { price: formatPrice(last), percent: formatPercent(percentAway(alert.level, last).abs()) })
        : t('firedAt', { price: formatPrice(alert.fired_price), time: formatMoment(alert.fired_at) })}
    </Text>
  );
}

function Actions({ alert, name }) {
  const { t } = useTranslation('alerts');
  const rearm = useRearmAlert();
  const remove = useDeleteAlert();
  const disabled = useIsOffline() || rearm.isPending || remove.isPending;

  const run = (mutation, done) => mutation.mutateAsync(alert.id).then(() => showToast(t(done)), showFailure);

  function armAgain() {
    const quote = quoteBoard.get(alert.symbol);
    return run(rearm, quote && isMetBy(alert, quote.last) ? 'firedAgain' : 'rearmed');
  }

  return (
    <Row gap={0} style={{ marginRight: -space.md }}>
      {alert.state === 'fired' && (
        <IconButton icon="restart" size={20} label={t('rearmLabel', { name })} disabled={disabled} onPress={armAgain} />
      )}
      <IconButton
        icon="trash-can-outline"
        size={20}
        tone="muted"
        label={t('deleteLabel', { name })}
        disabled={disabled}
        onPress={() => run(remove, 'deleted')}
      />
    </Row>
  );
}

/** With `namesInstrument`, the row is for a list of several instruments' alerts, and opens its own. */
export function AlertRow({ alert, namesInstrument }) {
  const { t } = useTranslation('alerts');
  const { instrument } = alert;
  const condition = t(`condition.${alert.direction}`, { level: `${instrument.currency} ${formatPrice(alert.level)}` });
  const progress = <Progress alert={alert} />;
  const row = {
    badge: <Badge title={t(`state.${alert.state}`)} tone={alert.state === 'armed' ? 'gain' : 'gold'} />,
    action: <Actions key={alert.id} alert={alert} name={`${titleOf(instrument)} ${condition}`} />,
  };
  if (!namesInstrument) return <ListRow padded={false} title={condition} subtitle={progress} {...row} />;

  const subtitle = (
    <Stack gap={0}>
      <Text variant="label" numeric>
        {condition}
      </Text>
      {progress}
    </Stack>
  );
  return <InstrumentRow instrument={instrument} subtitle={subtitle} {...row} />;
}
