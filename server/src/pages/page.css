:root {
  color-scheme: light dark;
  --background: #f7f6f2;
  --surface: #fff;
  --border: #e3e1da;
  --outline: #878f8c;
  --text: #1b2321;
  --muted: #5a6562;
  --primary: #0f6657;
  --on-primary: #fff;
  --tint: #dcefea;
  --danger: #b3261e;
  --danger-tint: #fbe3e1;
  --warning: #7a4b00;
  --warning-tint: #fceed2;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #121715;
    --surface: #1b2220;
    --border: #2f3835;
    --outline: #717c78;
    --text: #e9edeb;
    --muted: #a3afab;
    --primary: #6fd0b9;
    --on-primary: #06302a;
    --tint: #17403a;
    --danger: #ff9b93;
    --danger-tint: #4d201d;
    --warning: #f5ce85;
    --warning-tint: #453210;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 1.5rem 1rem 3rem;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

body > header {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin-bottom: 1.5rem;
  color: var(--primary);
  font-size: 1.125rem;
  font-weight: 600;
}

body > header img {
  max-width: 10rem;
  max-height: 3rem;
  border-radius: 6px;
  background: #fff;
}

h1 {
  font-size: 1.625rem;
  font-weight: 600;
  line-height: 1.25;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

main,
.stack,
.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 1rem;
}

.card {
  padding: 1rem;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}

.spread {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
  gap: 1rem;
}

.muted {
  color: var(--muted);
  font-size: 0.875rem;
}

.multiline {
  white-space: pre-line;
}

.notice,
.badge {
  background: var(--tint);
  color: var(--primary);
}

.notice {
  padding: 0.75rem 1rem;
  border-radius: 10px;
}

.badge {
  padding: 0.125rem 0.5rem;
  border-radius: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.danger {
  background: var(--danger-tint);
  color: var(--danger);
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 0.5rem 0;
  text-align: start;
  vertical-align: top;
}

thead th {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

tbody tr {
  border-top: 1px solid var(--border);
}

tfoot {
  border-top: 1px solid var(--outline);
}

tfoot td {
  padding-bottom: 0;
}

.number {
  padding-left: 0.75rem;
  font-variant-numeric: tabular-nums;
  text-align: end;
  white-space: nowrap;
}

.field {
  display: grid;
  align-content: start;
  gap: 0.25rem;
  min-width: 0;
  padding: 0;
  border: 0;
}

.field > label,
legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 500;
}

legend {
  margin-bottom: 0.25rem;
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}

input,
select,
textarea,
button {
  font: inherit;
  accent-color: var(--primary);
}

.field > :is(input, select, textarea),
.choice,
button,
.button {
  min-height: 2.75rem;
  padding: 0.5625rem 0.75rem;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
}

.field > :is(input, select, textarea) {
  width: 100%;
}

.field > [aria-invalid='true'] {
  border-color: var(--danger);
}

.choice,
button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--primary);
  background: var(--tint);
}

button,
.button {
  padding-inline: 1rem;
  font-weight: 600;
  text-decoration: none;
}

.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.pass {
  width: 100%;
  max-width: 14rem;
  margin-inline: auto;
  font-weight: 600;
  text-align: center;
}

.pass svg {
  display: block;
  border-radius: 10px;
}

.timeline {
  padding: 0;
  list-style: none;
}

.timeline li {
  display: grid;
  grid-template-columns: 4.5rem minmax(0, 1fr) auto;
  align-items: start;
  gap: 0.5rem;
  padding: 0.5rem 0;
  border-top: 1px solid var(--border);
}

.timeline time {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

@media print {
  body {
    background: none;
  }

  form,
  .button {
    display: none;
  }
}
