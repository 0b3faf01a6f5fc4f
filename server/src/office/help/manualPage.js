import { html, raw } from 'hono/html';
import MarkdownIt from 'markdown-it';
import { pathTo } from '#core/paths';
import { htmlPage } from '#platform/http';

export const INDEX = 'README';

const PAGE_LINK = /^(?:\.\/)?([\w-]+)\.md(#.*)?$/;
const STYLE = `
  nav { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 1rem; margin: -0.75rem 0 1.5rem; border-bottom: 1px solid var(--line); }
  nav a { padding: 0.7rem 0; font-weight: 600; text-decoration: none; }
  a { color: inherit; text-decoration-color: #d1aa67; text-decoration-thickness: 2px; text-underline-offset: 3px; }
  h2 { font-size: 1.2rem; }
  h3 { font-size: 1rem; margin: 1.25rem 0 0.25rem; }
  ul, ol { padding-left: 1.25rem; }
  li { margin: 0.25rem 0; }
  img { width: min(100%, 24rem); border: 1px solid var(--line); border-radius: 12px; box-sizing: border-box; }
  code, pre, blockquote { background: var(--panel); border-radius: 6px; padding: 0.1rem 0.3rem; }
  pre, blockquote { margin: 1rem 0; padding: 0.5rem 1rem; overflow-x: auto; }
  .table { overflow-x: auto; margin: 1rem 0; }
  table { width: 100%; border-collapse: collapse; font-size: 0.9rem; overflow-wrap: normal; }
  th, td { padding: 0.5rem 0.75rem 0.5rem 0; border-bottom: 1px solid var(--line); text-align: left; vertical-align: top; }
  th { color: var(--muted); font-weight: 500; }
`;

const addressOf = (name, theme) => `/help${name === INDEX ? '' : `/${name}`}${theme ? `?theme=${theme}` : ''}`;

/** As GitHub names a heading, so that one link serves there and here. */
const anchorOf = heading =>
  heading
    .toLowerCase()
    .replace(/[^\p{L}\p{N} _-]/gu, '')
    .replaceAll(' ', '-');

const markdown = new MarkdownIt();
markdown.renderer.rules.table_open = () => '<div class="table" tabindex="0"><table>';
markdown.renderer.rules.table_close = () => '</table></div>';
markdown.core.ruler.push('addresses', ({ tokens, env }) => {
  for (const [place, token] of tokens.entries()) {
    if (token.type !== 'heading_open') continue;
    const heading = tokens[place + 1].content;
    token.attrSet('id', anchorOf(heading));
    env.title ??= heading;
  }
  for (const token of tokens.flatMap(block => block.children ?? [])) {
    if (token.type === 'image') token.attrSet('src', `/help/${token.attrGet('src')}`);
    const [, page, anchor = ''] = PAGE_LINK.exec(token.attrGet('href')) ?? [];
    if (page) token.attrSet('href', addressOf(page, env.theme) + anchor);
  }
});

export function manualPage(source, theme) {
  const env = { theme };
  const content = markdown.render(source, env);
  return htmlPage({
    title: `${env.title} · Brolga`,
    theme: theme ?? 'device',
    style: STYLE,
    body: html`<nav>
        <a href="${addressOf(INDEX, theme)}">Brolga guides</a>
        <a href="${pathTo.help()}">Help and complaints</a>
      </nav>
      ${raw(content)}`,
  });
}
