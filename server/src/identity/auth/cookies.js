import { deleteCookie, getCookie, setCookie } from 'hono/cookie';

/** A cookie that page scripts cannot read and that other sites cannot use. */
export function privateCookie(settings, { name, path, maxAge }) {
  const options = () => ({
    path,
    httpOnly: true,
    sameSite: 'Strict',
    secure: settings.BROLGA_PUBLIC_URL.startsWith('https:'),
  });
  return {
    set: (c, value) => setCookie(c, name, value, { ...options(), maxAge }),
    clear: c => deleteCookie(c, name, options()),
    // SameSite still admits sibling subdomains and other ports.
    read: c => (['same-site', 'cross-site'].includes(c.req.header('Sec-Fetch-Site')) ? undefined : getCookie(c, name)),
  };
}
