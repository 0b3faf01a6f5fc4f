import { useTranslation } from 'react-i18next';
import { openPath, pathTo } from '../../navigation';
import { Button, HelpLink, Row, Stack, Text, TextLink } from '../../shared';
import { space } from '../../theme';
import { can, isPaper } from '../accounts';
import { otherCurrency } from './readTicket';

function WaysToPay({ ticket: { request, canConvert, available, change, original, facts } }) {
  const { t } = useTranslation('ticket');
  const currency = otherCurrency(request.pay_currency);
  return (
    <Row gap={space.xl} justify="center" style={{ marginVertical: -space.sm }}>
      {canConvert && request.tif === 'day' && !original && available[currency].gt(0) && (
        <TextLink title={t('blocked.payOther', { currency })} onPress={() => change({ payCurrency: currency })} />
      )}
      {!isPaper(facts.account) && can(facts.account, 'move') && (
        <TextLink title={t('blocked.deposit')} onPress={() => openPath(pathTo.deposit())} />
      )}
    </Row>
  );
}

/** Confirm, and under it the `reason` whenever it is disabled. */
export function ConfirmButton({ ticket, reason, isRefused, isBusy, onPress }) {
  const { t } = useTranslation('ticket');
  const { request, original, review, facts } = ticket;
  const title = t(`${isPaper(facts.account) ? 'confirmPaper' : 'confirm'}.${original ? 'change' : request.side}`);
  return (
    <Stack gap={space.sm}>
      <Button
        title={title}
        icon="fingerprint"
        variant={request.side}
        disabled={Boolean(reason)}
        loading={isBusy}
        onPress={onPress}
      />
      {Boolean(reason) && (
        <Text role="status" variant="label" weight="medium" tone={isRefused ? 'danger' : 'muted'} align="center">
          {reason}
        </Text>
      )}
      <HelpLink after={reason} style={{ alignSelf: 'center', marginVertical: -space.sm }} />
      {isRefused && review.refusal.code === 'insufficient_cash' && <WaysToPay ticket={ticket} />}
    </Stack>
  );
}
