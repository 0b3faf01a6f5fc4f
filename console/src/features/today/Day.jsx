import { formatDate, formatSydneyTime } from '@brolga/core/calendar/dates';
import { needsNote } from '@brolga/core/reconciling/days';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Bleed, ListSkeleton, QueryView, Row, Section, Stack } from '../../kit';
import { ActionButton, runOperation, useData } from '../../parts';
import { CheckRow, nameOfCheck } from './CheckRow';

const TONES = { under_way: 'neutral', unsigned: 'gold', signed: 'gain', reopened: 'loss' };

function SignOffButton({ day }) {
  const { t } = useTranslation('today');
  const names = day.checks.filter(needsNote).map(check => nameOfCheck(t, check));
  const optional = names.length === 0;
  return (
    <ActionButton
      title={t('signOff')}
      heading={t('signOffDay', { date: formatDate(day.date) })}
      confirmTitle={t('signOff')}
      message={optional ? t('allPassed') : t('notPassed', { names: names.join('; ') })}
      fields={[
        { name: 'note', label: t(optional ? 'optionalNote' : 'note'), hint: t('noteHint'), optional, multiline: true },
      ]}
      run={({ note }) => runOperation('sign-off-day', { date: day.date, note })}
    />
  );
}

function Checks({ day }) {
  const { t } = useTranslation('today');
  const failedAudit = day.checks.find(check => check.kind === 'audit' && check.differences > 0);
  return (
    <Section
      title={t('checks', { date: formatDate(day.date) })}
      trailing={<Badge title={t(`dayStatuses.${day.status}`)} tone={TONES[day.status]} />}
    >
      {day.status === 'under_way' && (
        <Banner tone="neutral" message={t('underWay', { time: formatSydneyTime(day.ends_at) })} />
      )}
      {day.status === 'reopened' && <Banner message={t('reopened')} />}
      {day.sign_offs.map(({ actor, signed_at: at, note }, index) => (
        <Banner
          key={at}
          tone={index === 0 && day.status === 'signed' ? 'success' : 'neutral'}
          title={t('signedBy', { actor, time: formatSydneyTime(at) })}
          message={note}
        />
      ))}
      <Bleed>
        {day.checks.map(check => (
          <CheckRow key={`${check.kind} ${check.subject}`} check={check} day={day} />
        ))}
      </Bleed>
      {failedAudit && <Banner tone="error" title={t('auditFailed')} message={failedAudit.message} />}
    </Section>
  );
}

export function Day({ date, field }) {
  const query = useData(`/console/days/${encodeURIComponent(date)}`, undefined, { refetchInterval: 60_000 });
  return (
    <Stack>
      <Row justify="space-between" align="flex-end">
        {field}
        {['unsigned', 'reopened'].includes(query.data?.status) && <SignOffButton day={query.data} />}
      </Row>
      <QueryView query={query} skeleton={<ListSkeleton avatar={false} />}>
        {day => <Checks day={day} />}
      </QueryView>
    </Stack>
  );
}
