import { html, raw } from 'hono/html';

const DARK =
  '--ground: #171a20; --ink: #ffffff; --muted: #a2a3a6; --panel: #202630; --line: #303744; color-scheme: dark;';
const STYLE = `
  :root { --ground: #ffffff; --ink: #000000; --muted: #6b6b6b; --panel: #f7f7f7; --line: #dddddd; }
  :root.dark { ${DARK} }
  @media (prefers-color-scheme: dark) { :root.device { ${DARK} } }
  body { margin: 0; background: var(--ground); color: var(--ink); font: 1rem/1.55 system-ui, sans-serif; }
  main { max-width: 42rem; margin: 0 auto; padding: 1.25rem 1rem 3rem; overflow-wrap: anywhere; }
  h1 { font-size: 1.5rem; line-height: 1.25; margin: 0 0 0.25rem; }
  h2 { font-size: 1.05rem; margin: 1.75rem 0 0.25rem; }
  p { margin: 0.5rem 0; }
  .muted { color: var(--muted); font-size: 0.875rem; }
  .panel { background: var(--panel); border-radius: 12px; padding: 1rem; margin: 1rem 0; font-weight: 600; }
`;

/** A page that needs no script. `body` comes from hono's `html`, which escapes what is put into it. */
export const htmlPage = ({ title, theme = 'light', style = '', body }) =>
  html`<!doctype html>
    <html lang="en-AU" class="${theme}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title}</title>
        ${raw(`<style>${STYLE}${style}</style>`)}
      </head>
      <body>
        <main>${body}</main>
      </body>
    </html>`;
