import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { useIsOffline } from '../../hooks';
import { openPath, pathTo, Slot, slotEntries } from '../../navigation';
import { AdviceNotice, Banner, Bone, QueryView, Row, Skeleton, Stack } from '../../shared';
import { radius, sizes, space } from '../../theme';
import { can, isPaper, PaperBanner, usePositions } from '../accounts';
import { useDisclosure } from '../disclosures';
import { useTradingRules } from '../instrument';
import { useDoubtNotice } from '../requests';
import { AtOnceNotice, AtOnceReminder } from './AtOnceNotice';
import { ChoiceNotice } from './ChoiceNotice';
import { ConfirmButton } from './ConfirmButton';
import { CostPanel } from './CostPanel';
import { Funding } from './Funding';
import { obstaclesOf } from './obstacles';
import { QuoteColumn } from './QuoteColumn';
import { likely } from './readTicket';
import { selectTicketStarts } from './slice';
import { TicketFields } from './TicketFields';
import { usePlacement } from './usePlacement';
import { useTicket } from './useTicket';

export const ticketSkeleton = (
  <Skeleton gap={space.sm}>
    {[1, 2, 3].map(field => (
      <Bone key={field} height={sizes.touch} radius={radius.chip} />
    ))}
    <Bone height={220} radius={radius.card} />
    <Bone height={sizes.button} radius={radius.pill} />
  </Skeleton>
);

function DisclosureNeeded({ kind, message }) {
  const { t } = useTranslation('ticket');
  if (useDisclosure(kind).data?.accepted) return <Banner title={t('notPlaced')} message={t('disclosureAccepted')} />;
  const action = { title: t('readDisclosure'), onPress: () => openPath(pathTo.acceptDisclosure(kind)) };
  return <Banner tone="error" title={t('notPlaced')} message={message} action={action} />;
}

function Refusal({ error }) {
  const { t } = useTranslation('ticket');
  if (error.code === 'disclosure_required') return <DisclosureNeeded {...error.details} message={error.message} />;
  return <Banner tone="error" title={t('notPlaced')} message={error.message} />;
}

function TicketForm({ withQuote, replacesScreen, ...given }) {
  const { t } = useTranslation('ticket');
  const { account, instrument, original } = given;
  const ticket = useTicket(given);
  const { request, review, facts } = ticket;
  const placement = usePlacement(account, { replacesScreen, isUnsaved: Boolean(original) && ticket.isDirty });
  const isOffline = useIsOffline();
  const doubtNotice = useDoubtNotice();

  const { errors, ...inForm } = obstaclesOf(ticket, t);
  const notPermitted = !can(account, 'trade') && t('accounts:notPermitted.trade', { name: account.name });
  const waitingFor = notPermitted || doubtNotice || (isOffline && t('blocked.offline'));
  const obstacle = waitingFor ? { reason: waitingFor } : inForm;
  const isGated = account.state === 'active' && slotEntries('ticket.gates', { account, instrument }).length > 0;
  const toSend = { ...request, replaces_id: original?.id };
  const submit = () => !obstacle.reason && !isGated && placement.place(toSend);

  const fields = <TicketFields ticket={ticket} errors={errors} onSubmit={submit} />;
  return (
    <Stack role="form" aria-label={t('title')} gap={10} style={placement.isBusy && styles.frozen}>
      {Boolean(doubtNotice) && <Banner tone="warning" message={doubtNotice} />}
      {isPaper(account) && <PaperBanner />}
      <Stack gap={0}>
        {withQuote ? (
          <Row gap={space.md} align="stretch">
            <QuoteColumn facts={facts} style={styles.quote} />
            <Stack style={styles.fields}>{fields}</Stack>
          </Row>
        ) : (
          fields
        )}
        <Funding ticket={ticket} />
      </Stack>
      <ChoiceNotice ticket={ticket} />
      <AtOnceNotice ticket={ticket} />
      <CostPanel request={placement.draft ?? request} priced={placement.draft ?? review} facts={facts} />
      {review.warnings.map(({ code, message }) => (
        <Banner key={code} tone="warning" message={message} />
      ))}
      <Slot
        name="ticket.panels"
        account={account}
        instrument={instrument}
        order={{ ...request, qty: review.qty?.toFixed() ?? null }}
        estimate={likely(review.estimate)}
      />
      {placement.error && shallowEqual(placement.refused, toSend) && <Refusal error={placement.error} />}
      {!obstacle.reason && <AtOnceReminder ticket={ticket} />}
      {isGated ? (
        <Slot name="ticket.gates" account={account} instrument={instrument} />
      ) : (
        <ConfirmButton
          ticket={ticket}
          {...(!placement.isBusy && obstacle)}
          isBusy={placement.isBusy}
          onPress={submit}
        />
      )}
      <AdviceNotice />
    </Stack>
  );
}

/** The order ticket. With `original` it changes that order; `withQuote` sets the market beside the fields. */
export function Ticket(props) {
  const rules = useTradingRules();
  const holdings = usePositions(props.account.id);
  // A placed order clears the ticket, so that going back to it cannot repeat the order by accident.
  const key = `${props.account.id} ${props.instrument.symbol} ${useSelector(selectTicketStarts)}`;
  return (
    <QueryView query={holdings} skeleton={ticketSkeleton}>
      {() => (
        <QueryView query={rules} skeleton={ticketSkeleton} quiet>
          {() => <TicketForm key={key} {...props} holdings={holdings.data} rules={rules.data} />}
        </QueryView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  frozen: { pointerEvents: 'none' },
  quote: { flex: 37, minWidth: 0 },
  fields: { flex: 63, minWidth: 0 },
});
