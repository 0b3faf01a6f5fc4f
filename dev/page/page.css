:root {
  color-scheme: light dark;
  --page: light-dark(#ffffff, #171a20);
  --panel: light-dark(#f7f7f7, #202630);
  --field: light-dark(#ededee, #2b313d);
  --divider: light-dark(#e5e7eb, #303744);
  --text: light-dark(#000000, #ffffff);
  --muted: light-dark(#6b6b6b, #a2a3a6);
  --primary: light-dark(#303237, #1e56f5);
  --focus: light-dark(#1e56f5, #7094f9);
}
* {
  box-sizing: border-box;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}
body {
  max-width: 1180px;
  margin: auto;
  padding: 0 16px 48px;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 16px 0;
}
h1 {
  display: flex;
  gap: 10px;
  align-items: center;
  font-size: 22px;
}
h1 b {
  color: #d1aa67;
}
h2 {
  font-size: 18px;
  font-weight: 600;
}
nav,
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 440px), 1fr));
  gap: 16px;
  align-items: start;
}
.column {
  display: grid;
  grid-template-columns: 100%;
  gap: 16px;
}
.card {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
  padding: clamp(14px, 4vw, 20px);
  border-radius: 16px;
  background: var(--panel);
}
.card[aria-busy] button {
  opacity: 0.5;
  cursor: progress;
}
.about {
  margin-top: -8px;
}
.about,
.empty,
small {
  color: var(--muted);
  font-size: 13px;
}
small {
  display: block;
}
strong {
  font-weight: 600;
}
.time {
  margin-bottom: 8px;
  font-size: 22px;
  font-weight: 600;
}

.banner,
.outcome {
  grid-column: 1 / -1;
  padding: 12px 16px;
  border-radius: 10px;
}
.outcome:empty {
  position: absolute;
  padding: 0;
}
.badge {
  display: inline-block;
  padding: 2px 7px;
  border-radius: 5px;
  background: var(--field);
  color: var(--muted);
  font-size: 12px;
  font-weight: 600;
  text-transform: capitalize;
}
.banner,
.gold {
  background: light-dark(#f9f3ea, #312e2a);
  color: light-dark(#886529, #d1aa67);
}
.gain {
  background: light-dark(#e7f6f0, #1b302e);
  color: light-dark(#257956, #38b781);
}
.loss {
  background: light-dark(#fdeded, #352126);
  color: light-dark(#be3f3f, #f07070);
}

button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 18px;
  border: 0;
  border-radius: 22px;
  background: var(--field);
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.primary,
[aria-pressed='true'] {
  background: var(--primary);
  color: #ffffff;
}
:is(button, .button):hover {
  filter: brightness(0.95);
}
:is(button, .button):active {
  opacity: 0.7;
}

form {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  align-items: end;
}
.field {
  display: grid;
  flex: 1 1 130px;
  min-width: 0;
  grid-template-columns: 100%;
  gap: 4px;
}
.field:has([type='datetime-local']) {
  flex-basis: 210px;
}
.field span,
legend {
  font-size: 13px;
  font-weight: 600;
}
.field :is(input, select) {
  height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 9px;
  background: var(--field);
  color: inherit;
  font: inherit;
}
::placeholder {
  color: var(--muted);
}
.check {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 44px;
  padding-right: 12px;
}
.check input {
  width: 20px;
  height: 20px;
  accent-color: var(--primary);
}
form button {
  margin-left: auto;
}
fieldset {
  padding: 0;
  border: 0;
}
fieldset + fieldset {
  margin-top: 12px;
}
legend {
  padding: 0 0 4px;
}

ul {
  padding: 0;
  list-style: none;
}
li,
summary {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
li {
  padding: 10px 0;
  border-top: 1px solid var(--divider);
}
.grow {
  flex: 1 1 170px;
}
details {
  width: 100%;
}
summary {
  min-height: 44px;
  cursor: pointer;
}
summary::after {
  content: '';
  width: 8px;
  height: 8px;
  margin: 0 6px;
  border: solid var(--muted);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
[open] > summary::after {
  rotate: 225deg;
}
pre {
  margin: 8px 0;
  padding: 12px;
  border-radius: 9px;
  background: var(--page);
  font: inherit;
  white-space: pre-wrap;
}
code {
  display: inline-block;
  margin: 4px 4px 0 0;
  padding: 2px 7px;
  border-radius: 5px;
  background: var(--field);
  color: var(--text);
  user-select: all;
}
