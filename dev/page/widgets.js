import { html } from 'hono/html';

function field({ name, label, value = '', placeholder = '', options, type = 'text', inputmode = 'text', required }) {
  if (type === 'checkbox') {
    return html`<label class="check"><input type="checkbox" name="${name}" ${value && 'checked'} />${label}</label>`;
  }
  const choice = option => {
    const [code, title = code] = [option].flat();
    return html`<option value="${code}" ${code === value && 'selected'}>${title}</option>`;
  };
  const input = options
    ? html`<select name="${name}">
        ${options.map(choice)}
      </select>`
    : html`<input
        name="${name}"
        type="${type}"
        inputmode="${inputmode}"
        value="${value}"
        placeholder="${placeholder}"
        ${required && 'required'}
      />`;
  return html`<label class="field"><span>${label}</span>${input}</label>`;
}

/** The page's script sends a form's fields to its control as JSON. A `:name` in the path is filled from that field. */
export const form = ({ method, path, submit, done = 'Done.', fields = [] }) =>
  html`<form data-method="${method}" data-path="${path}" data-done="${done}" autocomplete="off">
    ${fields.map(each => field({ required: path.includes(`:${each.name}`), ...each }))}
    <button class="primary">${submit}</button>
  </form>`;

/** A button that calls a control with a fixed body. `isOn` makes it one of a set of choices. */
export const action = ({ method = 'PUT', path, body = {}, title, label = title, done = '', isOn, look = '' }) =>
  html`<button
    type="button"
    class="${look}"
    data-method="${method}"
    data-path="${path}"
    data-body="${JSON.stringify(body)}"
    data-done="${done}"
    aria-label="${label}"
    ${isOn !== undefined && html`aria-pressed="${String(isOn)}"`}
  >
    ${title}
  </button>`;

/** A part of the page that the script keeps up to date. */
export const live = (id, content) => html`<div id="${id}" data-live>${content}</div>`;

export const badge = (text, tone = '') => html`<span class="badge ${tone}">${text}</span>`;

export const list = (rows, whenEmpty) =>
  rows.length > 0
    ? html`<ul>
        ${rows.map(row => html`<li>${row}</li>`)}
      </ul>`
    : html`<p class="empty">${whenEmpty}</p>`;

export const row = (title, detail, ...trailing) =>
  html`<div class="grow"><strong>${title}</strong><small>${detail}</small></div>
    ${trailing}`;

export const card = ({ title, about }, ...content) =>
  html`<section class="card">
    <h2>${title}</h2>
    <p class="about">${about}</p>
    ${content}
    <p class="outcome" role="status"></p>
  </section>`;
