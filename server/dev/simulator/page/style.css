:root {
  color-scheme: light dark;
  --background: light-dark(#f4f7fb, #0b1220);
  --surface: light-dark(#ffffff, #162033);
  --border: light-dark(#e2e8f0, #26334a);
  --input-border: light-dark(#8492a6, #6b7c99);
  --text: light-dark(#0f172a, #f1f5f9);
  --text-secondary: light-dark(#475569, #a3b1c6);
  --primary: light-dark(#0d4c92, #8ec2ff);
  --primary-surface: light-dark(#e6f0ff, #1b2d4f);
  --on-primary: light-dark(#ffffff, #08203f);
  --alert: #c81e1e;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1440px;
  margin: auto;
  padding: 20px 24px 40px;
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  font-size: 22px;
}
h1 img {
  width: 36px;
  margin-right: 4px;
}
h1 span {
  color: var(--text-secondary);
  font-weight: 400;
}
h2 {
  margin-bottom: 10px;
  color: var(--text-secondary);
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
small {
  display: block;
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 400;
}
time {
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

/* Layout */
header {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px;
}
header time {
  margin-right: 6px;
}
nav {
  margin: 16px 0;
}
main {
  display: grid;
  grid-template-columns: 320px minmax(0, 5fr) minmax(0, 4fr);
  align-items: start;
  gap: 16px;
}
section {
  padding: 16px 18px;
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 2px 10px rgb(15 23 42 / 6%);
}
.column {
  display: grid;
  gap: 16px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.grow {
  flex: 1 1 140px;
}
#rights h2 {
  margin-top: 16px;
}
@media (width < 1100px) {
  main {
    grid-template-columns: minmax(0, 1fr);
  }
}

/* Controls */
button,
nav a {
  min-height: 38px;
  padding: 9px 14px;
  border: 0;
  border-radius: 11px;
  background: var(--primary-surface);
  color: var(--primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
button:hover,
nav a:hover {
  filter: brightness(0.95);
}
button:active {
  transform: scale(0.97);
}
nav a {
  background: var(--surface);
}
.primary,
nav a[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}
.fields {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  align-items: end;
  gap: 10px;
}
.fields + .fields {
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}
.fields button {
  padding-inline: 0;
}
.fields > label {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
}
.fields > label > * {
  width: 100%;
  height: 38px;
  margin-top: 3px;
  padding: 0 10px;
  border: 1px solid var(--input-border);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font:
    14px Inter,
    system-ui,
    sans-serif;
}
.wide {
  grid-column: span 2;
}
.check {
  display: flex;
  gap: 8px;
  padding: 3px 0;
  cursor: pointer;
}
.check input {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: #2563eb;
}
@media (width < 600px) {
  .fields {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

/* Watch */
.device {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 0 18px 18px;
  background: linear-gradient(150deg, #0b63d6, #4f46c8);
  color: white;
}
.watch {
  position: relative;
  padding: 40px 0;
  background: linear-gradient(#dbe5f7 75%, #dbe5f700) center / 104px 100%
    no-repeat;
}
.watch::after {
  content: '';
  position: absolute;
  top: 108px;
  right: -8px;
  width: 8px;
  height: 48px;
  border-radius: 0 5px 5px 0;
  background: #f05252;
}
.face {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  width: 188px;
  height: 208px;
  padding: 10px;
  border: 8px solid #eef2f8;
  border-radius: 50px;
  background: #0b1220;
  box-shadow: 0 10px 24px rgb(8 18 48 / 40%);
  text-align: center;
}
.face small {
  color: #cbd5e1;
}
.face strong {
  font-size: 22px;
  line-height: 1.15;
}
.face .code {
  font-size: 34px;
  font-variant-numeric: tabular-nums;
}
.face .good {
  color: #5eead4;
  font-weight: 700;
}
.face .danger {
  color: #fca5a5;
}
.face button {
  min-height: 0;
  padding: 5px 12px;
  background: #1b2d4f;
  color: #8ec2ff;
  font-size: 12px;
}
.imei b,
.face .code {
  user-select: all;
}
.device > form {
  width: 100%;
}
.sos,
.help {
  flex: 1;
  height: 56px;
  border-radius: 16px;
  font-size: 19px;
}
.sos {
  border: 2px solid white;
  background: var(--alert);
  color: white;
}
.help {
  background: #fef3c7;
  color: #92400e;
}

/* Lists */
ul {
  max-height: 280px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
#tasks {
  max-height: none;
}
li {
  padding: 8px 0;
}
li + li {
  border-top: 1px solid var(--border);
}
li .row:has(.badge) {
  margin-bottom: 3px;
}
li time {
  width: 46px;
}
.empty,
.text {
  color: var(--text-secondary);
}
.text {
  white-space: pre-wrap;
}
#commands .text {
  font:
    12px/1.5 ui-monospace,
    monospace;
}
.badge {
  padding: 3px 9px;
  border-radius: 99px;
  background: var(--primary-surface);
  color: var(--primary);
  font-size: 12px;
  font-weight: 600;
}
.badge.success {
  background: light-dark(#dcfce7, #12351f);
  color: light-dark(#166534, #86efac);
}
.badge[data-label='alert_new'],
.badge[data-label='alert_reminder'] {
  background: var(--alert);
  color: white;
}

#toast {
  position: fixed;
  bottom: 24px;
  left: 50%;
  max-width: 90vw;
  padding: 12px 18px;
  translate: -50%;
  border-radius: 12px;
  background: light-dark(#0f172a, #33425f);
  color: white;
  font-weight: 600;
}
#toast.error {
  background: var(--alert);
}
