import { useTranslation } from 'react-i18next';
import { copyText } from '../../services/device/clipboard';
import { IconButton, Row, showToast, Stack, Text } from '../../shared';

export function CopyRow({ label, value, variant = 'lead' }) {
  const { t } = useTranslation('cash', { keyPrefix: 'deposit' });

  async function copy() {
    try {
      await copyText(value);
      showToast(t('copied', { label }));
    } catch {
      showToast(t('notCopied'));
    }
  }

  return (
    <Row>
      <Stack role="group" aria-label={label} gap={2} grow>
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text variant={variant} weight="semibold" numeric selectable>
          {value}
        </Text>
      </Stack>
      <IconButton icon="content-copy" size={18} label={t('copy', { label })} onPress={copy} />
    </Row>
  );
}
