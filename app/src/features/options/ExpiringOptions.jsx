import { describeNeed } from '@brolga/core/options/cover';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks';
import {
  Button,
  FieldError,
  formatMoment,
  ListSkeleton,
  Panel,
  QueryView,
  Row,
  Section,
  Text,
  useConfirm,
  ValueRow,
} from '../../shared';
import { can, useMask } from '../accounts';
import { useOpenTicket } from '../instrument';
import { useChooseExercise, useExpiringOptions } from './queries';

const isTradable = option => option.state === 'active';

function describeFate(option, t) {
  if (option.has_closed) return t('fate.closed');
  const context = isTradable(option) ? undefined : 'untradable';
  return t(option.exercise ? 'fate.exercise' : 'fate.declined', { context });
}

function Choices({ account, option }) {
  const { t } = useTranslation('options', { keyPrefix: 'expiring' });
  const isOffline = useIsOffline();
  const openTicket = useOpenTicket();
  const confirm = useConfirm();
  const choose = useChooseExercise(account, option.symbol);
  const exercise = !option.exercise;
  const action = t(exercise ? 'allow' : 'decline');

  async function change() {
    const wording = {
      title: t('about', { action, name: option.name }),
      message: describeFate({ ...option, exercise }, t),
    };
    // A fingerprint prompt has no room to say what declining leads to.
    if (exercise || (await confirm({ ...wording, confirmTitle: action }))) choose.mutate({ exercise, ...wording });
  }

  return (
    <>
      <Row>
        <Button
          title={action}
          variant="outline"
          size="medium"
          grow
          disabled={isOffline}
          loading={choose.isPending}
          onPress={change}
        />
        {isTradable(option) && (
          <Button
            title={t('sell')}
            variant="sell"
            size="medium"
            grow
            disabled={isOffline}
            onPress={() => openTicket(option.symbol, 'sell')}
          />
        )}
      </Row>
      <FieldError>{choose.error?.message}</FieldError>
    </>
  );
}

function ExpiringOption({ account, option }) {
  const { t } = useTranslation('options', { keyPrefix: 'expiring' });
  const mask = useMask();
  const need = qty => mask(describeNeed(option, qty));
  const isTrading = isTradable(option) && !option.has_closed;
  return (
    <Panel
      role="group"
      aria-label={option.name}
      title={option.name}
      trailing={mask(t('contracts', { count: Number(option.qty) }))}
    >
      <ValueRow label={t(isTrading ? 'tradesUntil' : 'expires')} value={formatMoment(option.closes_at)} />
      {option.exercise && !option.has_closed && <ValueRow label={t('takes')} value={need(option.qty)} />}
      {Number(option.covered_qty) > 0 && <ValueRow label={t('setAside')} value={need(option.covered_qty)} />}
      <Text variant="small" tone="muted">
        {describeFate(option, t)}
      </Text>
      {!option.has_closed && can(account, 'trade') && <Choices account={account} option={option} />}
    </Panel>
  );
}

/** What will become of the account's options in their last week, or of one `instrument`, and the ways to change it. */
export function ExpiringOptions({ account, instrument }) {
  const { t } = useTranslation('options', { keyPrefix: 'expiring' });
  return (
    <QueryView
      query={useExpiringOptions(account)}
      skeleton={<ListSkeleton rows={1} avatar={false} padded={false} />}
      quiet
    >
      {({ items }) => {
        const options = items.filter(({ symbol }) => !instrument || symbol === instrument.symbol);
        return (
          options.length > 0 && (
            <Section title={t('title')}>
              {options.map(option => (
                <ExpiringOption key={option.symbol} account={account} option={option} />
              ))}
            </Section>
          )
        );
      }}
    </QueryView>
  );
}
