/* The app's look, for a page that cannot load the app. */
:root {
  color-scheme: light dark;
  --background: #f9f9f9;
  --surface: #fff;
  --field: #ebebf0;
  --text: #000;
  --muted: #666;
  --action: #0068db;
  --ink: #005ec7;
  --tint: #e5f1ff;
  --good: #17702e;
  --good-tint: #e4f7e9;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --surface: #1c1c1e;
    --field: #2c2c2e;
    --text: #fff;
    --muted: #a1a1a6;
    --action: #0a6fdc;
    --ink: #64aeff;
    --tint: #142c47;
    --good: #4bdb6f;
    --good-tint: #17341f;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
main {
  max-width: 680px;
  margin: auto;
  padding: 24px 16px;
}
main,
section,
div.card,
ol,
ul {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
h1 {
  font-size: 2rem;
  line-height: 1.2;
}
h2,
summary {
  font-size: 1.06rem;
  font-weight: 600;
}
ol,
ul {
  padding-left: 24px;
}
b {
  font-weight: 600;
}
pre {
  font:
    1.06rem/1.5 ui-monospace,
    monospace;
  white-space: pre-wrap;
}
summary {
  margin: -16px;
  padding: 16px;
  cursor: pointer;
}
details ul {
  margin-top: 16px;
}
.card {
  padding: 16px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 2px 8px rgb(0 0 0 / 6%);
}
.note {
  color: var(--muted);
  font-size: 0.88rem;
}
.done {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--good-tint);
  color: var(--good);
  font-weight: 600;
}
a {
  display: grid;
  place-items: center;
  padding: 8px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
a:active {
  opacity: 0.6;
}
.button {
  min-height: 52px;
  border-radius: 12px;
  background: var(--action);
  color: #fff;
  font-size: 1.06rem;
}
.second {
  background: var(--tint);
  color: var(--ink);
}
nav {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--field);
}
nav a {
  flex: auto;
  min-height: 48px;
  border-radius: 10px;
  color: var(--text);
  font-size: 0.94rem;
}
nav a[aria-current='true'] {
  background: var(--action);
  color: #fff;
}
