const REFRESH_EVERY_MS = 3000;
const drawn = new Map([...document.querySelectorAll('[data-live]')].map(part => [part.id, part.innerHTML]));

function redraw(part, markup) {
  const opened = [...part.querySelectorAll('details[open]')].map(({ id }) => id);
  const focusable = () => [...part.querySelectorAll('button, summary')];
  const focused = focusable().indexOf(document.activeElement);
  part.innerHTML = markup;
  for (const id of opened) document.getElementById(id)?.setAttribute('open', '');
  focusable()[focused]?.focus();
  drawn.set(part.id, markup);
}

async function refresh() {
  const response = await fetch('/sandbox').catch(() => undefined);
  document.getElementById('unreachable').hidden = Boolean(response?.ok);
  if (!response?.ok) return;
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  for (const { id, innerHTML } of page.querySelectorAll('[data-live]')) {
    if (drawn.get(id) !== innerHTML) redraw(document.getElementById(id), innerHTML);
  }
}

/** Empty fields are left out, and a name such as cash.AUD nests. */
function bodyOf(form) {
  const body = {};
  for (const input of form.querySelectorAll('[name]')) {
    const value = input.type === 'checkbox' ? input.checked : input.value.trim();
    const [outer, inner] = input.name.split('.');
    if (value !== '') body[outer] = inner ? { ...body[outer], [inner]: value } : value;
  }
  return body;
}

async function call({ method, path, done }, body) {
  const response = await fetch(`/sandbox${path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(body[name]))}`, {
    method: method.toUpperCase(),
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const reply = await response.json();
  return { ok: response.ok, message: reply.message ?? done.replace(/{(\w+)}/g, (_, name) => reply[name]) };
}

async function run(control, body) {
  const card = control.closest('.card');
  if (card.ariaBusy) return;
  card.ariaBusy = 'true';
  const { ok, message } = await call(control.dataset, body).catch(() => ({ message: 'The sandbox did not answer.' }));
  await refresh();
  card.ariaBusy = null;
  Object.assign(card.querySelector('.outcome'), { textContent: message, className: `outcome ${ok ? 'gain' : 'loss'}` });
}

document.addEventListener('submit', event => {
  event.preventDefault();
  const [{ method, path }, body] = [event.target.dataset, bodyOf(event.target)];
  if (method === 'GET') location.assign(`/sandbox${path}?${new URLSearchParams(body)}`);
  else run(event.target, body);
});

document.addEventListener('click', ({ target }) => {
  const button = target.closest('button[data-path]');
  if (button) run(button, JSON.parse(button.dataset.body));
});

setInterval(() => document.hidden || refresh(), REFRESH_EVERY_MS);
