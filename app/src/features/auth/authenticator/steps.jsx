import { useTranslation } from 'react-i18next';
import { copyText } from '../../../services/device/clipboard';
import { Banner, Button, Panel, QrCode, Row, showFailure, showToast, Text, TextLink } from '../../../shared';
import { space } from '../../../theme';
import { CodeEntry } from '../CodeEntry';

function Secrets({ lines, copied, copyTitle }) {
  const { t } = useTranslation('auth', { keyPrefix: 'authenticator' });
  const copy = () => copyText(copied).then(() => showToast(t('copied')), showFailure);
  return (
    <Panel gap={space.xs}>
      {lines.map(line => (
        <Text key={line} weight="semibold" align="center" numeric selectable>
          {line}
        </Text>
      ))}
      <Row justify="center">
        <TextLink title={copyTitle} icon="content-copy" onPress={copy} />
      </Row>
    </Panel>
  );
}

export function ScanKey({ issued: { key, uri }, confirm }) {
  const { t } = useTranslation('auth', { keyPrefix: 'authenticator.scan' });
  return (
    <>
      <Text tone="muted">{t('lead')}</Text>
      <Row justify="center">
        <QrCode text={uri} label={t('picture')} />
      </Row>
      <Secrets lines={[key.match(/.{1,4}/g).join(' ')]} copied={key} copyTitle={t('copy')} />
      <Text tone="muted">{t('then')}</Text>
      <CodeEntry confirm={confirm} autoFocus={false} />
    </>
  );
}

export function SaveCodes({ codes, onDone }) {
  const { t } = useTranslation('auth', { keyPrefix: 'authenticator.save' });
  return (
    <>
      <Banner icon="key-outline" title={t('title')} message={t('message')} />
      <Secrets lines={codes} copied={codes.join('\n')} copyTitle={t('copy')} />
      <Button title={t('done')} onPress={onDone} />
    </>
  );
}
