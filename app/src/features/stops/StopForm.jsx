import { formatAveragePrice } from '@brolga/core/format';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import { AdviceNotice, Banner, Button, Divider, ScrollBody, Stack, Stat, StatRow, Text } from '../../shared';
import { space } from '../../theme';
import { can, isPaper, PaperBanner } from '../accounts';
import { QuoteStat, shown } from '../instrument';
import { useDoubtNotice } from '../requests';
import { GapNotice, Outlook } from './Outlook';
import { StopFields } from './StopFields';
import { useStopForm } from './useStopForm';

/** What stands between the form and its button: `errors` to show beside fields, and one `reason` in words. */
function obstaclesOf({ problems, missing, review: { refusal } }, t) {
  const field = refusal?.details.field in problems && refusal.details.field;
  const errors = { ...problems, ...(field && !missing && { [field]: refusal.message }) };
  if (refusal && !field) return { errors, reason: missing && refusal.details.field ? t(missing) : refusal.message };
  return { errors, reason: Object.values(errors).some(Boolean) ? t('field') : missing && t(missing) };
}

export function StopForm(given) {
  const { t } = useTranslation('stops');
  const { account, instrument, position, original } = given;
  const form = useStopForm(given);
  const isOffline = useIsOffline();
  const doubtNotice = useDoubtNotice();
  const blocked = key => t(`blocked.${key}`);

  const { errors, reason: inForm } = obstaclesOf(form, blocked);
  const reason =
    (!can(account, 'trade') && blocked('role')) || doubtNotice || (isOffline && blocked('offline')) || inForm;
  const submit = () => !reason && form.save();
  return (
    <Stack role="form" aria-label={t('one')} grow gap={0} style={form.isBusy && { pointerEvents: 'none' }}>
      <ScrollBody gap={space.md}>
        {isPaper(account) && <PaperBanner />}
        <StatRow>
          <QuoteStat symbol={instrument.symbol} field="last" />
          <QuoteStat symbol={instrument.symbol} field="bid" />
          <Stat label={t('averageCost')} value={shown(position.avg_cost, formatAveragePrice)} variant="label" />
        </StatRow>
        <StopFields form={form} errors={errors} onSubmit={submit} />
        <Outlook review={form.review} facts={form.facts} averageCost={position.avg_cost} />
        <GapNotice limit={form.terms.limit_price} />
        <AdviceNotice />
      </ScrollBody>
      <Divider />
      <Stack padded gap={space.sm} style={{ paddingVertical: space.md }}>
        {form.error && <Banner tone="error" title={t('form.refused')} message={form.error.message} />}
        <Button
          title={t(original ? 'form.confirmChange' : 'form.confirm')}
          icon="fingerprint"
          disabled={Boolean(reason) && !form.isBusy}
          loading={form.isBusy}
          onPress={submit}
        />
        {Boolean(reason) && !form.isBusy && (
          <Text role="status" variant="label" weight="medium" tone="muted" align="center">
            {reason}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
