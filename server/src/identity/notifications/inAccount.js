import { membersWho } from '#core/members';

const PAPER = 'PAPER: ';

function titleIn({ type, entity_name: name }, title) {
  if (type === 'paper') return title.startsWith(PAPER) ? title : PAPER + title;
  return name && !title.includes(name) ? `${title} · ${name}` : title;
}

function linkIn(account, link) {
  const [path, query] = link.split('?');
  const params = new URLSearchParams(query);
  params.set('account', account.id);
  return `${path}?${params}`;
}

/**
 * A copy of a notice for each member whose role allows the action that it `concerns`, or else for the user ids in `to`.
 * One of a fund's, trust's, company's or paper account never reads as the user's own, and its link opens that account.
 */
export const inAccount = (account, { title, link, concerns = 'trade', to, ...notice }) =>
  (to ?? membersWho(account, concerns)).map(userId => ({
    ...notice,
    user_id: userId,
    account_id: account.id,
    title: titleIn(account, title),
    link: link && linkIn(account, link),
  }));
