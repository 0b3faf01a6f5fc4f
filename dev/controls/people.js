import { found } from '#core/refusal';
import { download } from '../../server/src/platform/http/download.js';
import { createInvestor, investorRequest } from '../investors.js';

export const describeMail = mail => ({
  ...mail,
  attachments: mail.attachments.map(({ filename, type }, place) => ({
    filename,
    type,
    url: `/sandbox/mail/${mail.id}/attachments/${place}`,
  })),
});

/** The controls that make investors and read their mail. */
export function addPeopleControls(sandbox) {
  const { control, mailbox, settle } = sandbox;

  control({ method: 'post', path: '/investors', body: investorRequest, settles: false }, async ({ body }) => {
    const { user, account, ...investor } = await createInvestor(sandbox, body);
    return investor;
  });

  control({ method: 'get', path: '/mail' }, async ({ query }) => {
    await settle();
    return { items: mailbox.list(query.to).map(describeMail), next_cursor: null };
  });

  control({ method: 'get', path: '/mail/:id/attachments/:place' }, ({ params }) => {
    const attachment = found(mailbox.get(Number(params.id))?.attachments[Number(params.place)], 'Attachment');
    return download(Buffer.from(attachment.content, 'base64'), attachment);
  });
}
