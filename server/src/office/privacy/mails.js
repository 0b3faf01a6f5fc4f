import { formatDate, sydneyDate } from '#core/calendar/dates';
import { pathTo } from '#core/paths';

const WHAT_IS_KEPT =
  'The law makes us keep some records for seven years: who you are and how we checked, the people behind any fund, trust or company, your bank accounts, the disclosures that you accepted, and your transactions. What identifies you is encrypted and kept out of everyday reach.';

export const requestedMail = ({ BROLGA_PUBLIC_URL: origin }) => ({
  subject: 'We have your request to delete your data',
  text: [
    'Our operations team will close your accounts and delete your data, and we will write when that is done. Download any tax reports that you need before then.',
    WHAT_IS_KEPT,
    `If this was not you, or you change your mind, withdraw the request in Settings: ${origin}${pathTo.deletion()}`,
  ].join('\n\n'),
});

export const completedMail = purgeAt => ({
  subject: 'Your Brolga data has been deleted',
  text: [
    'Your accounts are closed. We have erased your login, devices, documents and preferences.',
    `${WHAT_IS_KEPT} We destroy it on ${formatDate(sydneyDate(purgeAt))}.`,
  ].join('\n\n'),
});
