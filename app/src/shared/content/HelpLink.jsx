import { invitesContact } from '@brolga/core/support';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../buttons/Button';
import { useKit } from '../kitContext';

/** The way to Help and complaints, shown only `after` words that ask the reader to get in touch. */
export function HelpLink({ after, ...link }) {
  const { t } = useTranslation('kit');
  const { openHelp } = useKit();
  if (!openHelp || !invitesContact(after)) return null;
  return <TextLink title={t('help')} variant="small" icon="arrow-right" onPress={openHelp} {...link} />;
}
