import { checklistOf, reviewNoteSchema } from '@brolga/core/onboarding/review';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Checkbox, Row, Section, showToast, Stack, Text } from '../../kit';
import { ActionButton, api } from '../../parts';

export function Decision({ application, onDecided }) {
  const { id, kind, revision, holder } = application;
  const checklist = checklistOf(application);
  const { t } = useTranslation('cases');
  const [ticks, setTicks] = useState({});
  const checked = checklist.filter(item => ticks[item]);
  const decide = (outcome, fields) => api.post(`/console/cases/${id}/decision`, { outcome, revision, ...fields });
  const approval = useMutation({
    mutationFn: () => decide('approved', { checked }),
    // A toast, because a refusal often means that the case was decided and this panel is about to go.
    onSettled: (_, error) => showToast(error?.message ?? t('decide.done_approved')),
    onSuccess: onDecided,
  });
  const obstacle =
    (kind !== 'identity' && holder.status !== 'verified' && t('holderUnverified.message')) ||
    (checked.length < checklist.length && t('decide.incomplete'));

  const sendBack = (outcome, variant) => (
    <ActionButton
      grow
      title={t(`decide.${outcome}`)}
      variant={variant}
      fields={[{ name: 'note', label: t(`decide.note_${outcome}`), hint: t('decide.noteHint'), multiline: true }]}
      schema={reviewNoteSchema}
      destructive={outcome === 'rejected'}
      run={note => decide(outcome, note)}
      done={t(`decide.done_${outcome}`)}
      onDone={onDecided}
    />
  );

  return (
    <Section title={t('checklist')}>
      <Stack gap={0}>
        {checklist.map(item => (
          <Checkbox
            key={item}
            label={t(`checks.${item}`)}
            value={ticks[item]}
            onChange={value => setTicks({ ...ticks, [item]: value })}
          />
        ))}
      </Stack>
      <Button
        title={t('decide.approved')}
        variant="buy"
        disabled={Boolean(obstacle)}
        loading={approval.isPending}
        onPress={() => approval.mutate()}
      />
      {obstacle && (
        <Text variant="small" tone="muted" align="center">
          {obstacle}
        </Text>
      )}
      <Row>
        {sendBack('more_needed', 'secondary')}
        {sendBack('rejected', 'danger')}
      </Row>
    </Section>
  );
}
