const MARK = 'brolga.signIn';

// Tabs share one cookie. When another tab signs in or out, this one starts again as that user, or as nobody.
addEventListener('storage', ({ key }) => (key === MARK || key === null) && location.reload());

/**
 * The refresh token lives in an HttpOnly cookie and the access token in memory, so page scripts can read nothing
 * that lasts. All that is stored here is a mark that there is a sign-in to resume.
 */
export const tokenVault = {
  requestFields: { use_cookie: true },
  write: async () => {},
  open: async () => localStorage.setItem(MARK, String(Date.now())),
  read: async () => (localStorage.getItem(MARK) ? {} : null),
  clear: async () => localStorage.removeItem(MARK),
  // A refresh token works once, so tabs take turns with it.
  exclusively: work => navigator.locks.request(MARK, work),
};
