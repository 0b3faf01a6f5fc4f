import parseAddresses from 'nodemailer/lib/addressparser';
import { z } from '#platform/http';

const optional = z.string().nullable().default(null);
const contactsSchema = z
  .object({ email: z.string(), phone: optional, licence: optional, dispute_scheme: optional })
  .openapi('Contacts');

export function addContactRoute({ http, settings }) {
  http.route(
    { path: '/contacts', access: 'public', summary: 'Where to get help, or to complain', response: contactsSchema },
    () => ({
      email: settings.BROLGA_SUPPORT_EMAIL ?? parseAddresses(settings.BROLGA_MAIL_FROM).at(-1).address,
      phone: settings.BROLGA_SUPPORT_PHONE,
      licence: settings.BROLGA_LICENCE,
      dispute_scheme: settings.BROLGA_DISPUTE_SCHEME,
    }),
  );
}
