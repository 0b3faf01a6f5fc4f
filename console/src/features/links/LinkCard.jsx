import { useTranslation } from 'react-i18next';
import { Banner, formatFullMoment, Panel, Row, space, ValueRow } from '../../kit';
import { ActionButton, runOperation } from '../../parts';
import { LinkState } from '../../parts/LinkState';

const CARD = { flexGrow: 1, flexShrink: 1, flexBasis: 320, padding: space.lg };
const FOOT = { marginTop: 'auto', paddingTop: space.xs };

export function LinkCard({ link }) {
  const { t } = useTranslation('links');
  const name = t(`names.${link.name}`);
  const isDown = link.state === 'down';
  const numberField = (field, label) => ({
    name: field,
    label,
    hint: t('unchanged'),
    type: 'number',
    whole: true,
    optional: true,
  });

  return (
    <Panel role="group" aria-label={name} style={CARD} title={name} trailing={<LinkState state={link.state} />}>
      {isDown && <Banner tone="error" title={link.reason} message={t(`effects.${link.kind}`)} />}
      <ValueRow label={t('since')} value={formatFullMoment(link.since)} />
      {link.kind === 'orders' && <ValueRow label={t('waiting')} value={String(link.waiting_orders)} />}
      <ValueRow
        label={t('address')}
        value={link.address}
        valueHint={t(link.is_encrypted ? 'encrypted' : 'unencrypted')}
      />
      <ValueRow label={t('session')} value={t('parties', link)} valueHint={link.version} />
      <ValueRow label={t('numbers')} value={link.next_in && t('inAndOut', link)} />
      <ValueRow label={t('holder')} value={link.holder} />
      <Row wrap style={FOOT}>
        <ActionButton
          title={t('reconnect')}
          variant="secondary"
          heading={t('reconnectTitle', { name })}
          confirmTitle={t('reconnect')}
          message={t('reconnectAbout')}
          run={() => runOperation('reconnect-link', { link: link.name })}
        />
        {isDown && link.kind === 'orders' && (
          <ActionButton
            title={t('setNumbers')}
            variant="secondary"
            message={t('setNumbersAbout')}
            fields={[numberField('next_in', t('nextIn')), numberField('next_out', t('nextOut'))]}
            destructive
            run={numbers => runOperation('set-link-sequence', { link: link.name, ...numbers })}
          />
        )}
      </Row>
    </Panel>
  );
}
