@font-face {
  font-family: Nunito;
  font-weight: 400;
  src: url('fonts/Nunito-SemiBold.woff2');
  font-display: swap;
}
@font-face {
  font-family: Nunito;
  font-weight: 700;
  src: url('fonts/Nunito-ExtraBold.woff2');
  font-display: swap;
}

/* The tokens of src/theme/colors.js. */
:root {
  color-scheme: light dark;
  --coral: #ff7a69;
  --yellow: #ffcb3a;
  --green: #0ed89e;
  --on-accent: #0c3450;
  --primary: light-dark(#0873bd, #39b8ff);
  --on-primary: light-dark(#ffffff, #0c3450);
  --background: light-dark(#eff9ff, #0a2030);
  --surface: light-dark(#ffffff, #15344a);
  --surface-variant: light-dark(#dbf6ff, #1d4866);
  --outline: light-dark(#d5e6f1, #27506c);
  --shadow: light-dark(#10405f12, #00000033);
  --heading: light-dark(#10405f, #ffffff);
  --text: light-dark(#1c5b83, #e6f5ff);
  --muted: light-dark(#4a728d, #9dbdd3);
  --success: light-dark(#057d5a, #0ed89e);
  --success-surface: light-dark(#dcfaef, #0d423f);
  --error: light-dark(#c93a27, #ff9183);
  --error-surface: light-dark(#fff1ee, #48282e);
  --reading-font: 'Noto Sans', system-ui, sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 Nunito,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  margin: auto;
  max-width: 1080px;
  padding: 24px 20px 48px;
}
h1,
h2,
b {
  color: var(--heading);
}
h1,
h2.headword {
  font-size: 26px;
}
h2 {
  font-size: 18px;
}
a {
  color: var(--primary);
  font-weight: 700;
  text-decoration: none;
}
code {
  background: var(--surface-variant);
  border-radius: 6px;
  color: var(--text);
  display: inline-block;
  font: 13px/1.8 var(--reading-font);
  margin-bottom: 4px;
  padding: 0 6px;
}
.site-header {
  align-items: center;
  background: var(--surface);
  display: flex;
  flex-wrap: wrap;
  gap: 8px 20px;
  justify-content: space-between;
  padding: 12px max(20px, 50% - 520px);
}
.site-header nav {
  flex: auto;
  gap: 4px;
}
.site-header nav a {
  border-radius: 999px;
  color: var(--muted);
  padding: 13px 16px;
}
.site-header nav a:is(:hover, [aria-current]) {
  background: var(--surface-variant);
  color: var(--heading);
}
.logo {
  align-items: center;
  color: var(--heading);
  display: flex;
  font-size: 22px;
  gap: 8px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.row {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 8px 12px;
}
.columns {
  align-items: start;
  display: grid;
  gap: 20px;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
}
.fill {
  flex: auto;
}
.card {
  background: var(--surface);
  border-radius: 20px;
  box-shadow: 0 2px 10px var(--shadow);
  padding: 20px;
}
.panel {
  background: var(--background);
  border-radius: 16px 16px 16px 4px;
  padding: 16px;
}
.centered {
  display: grid;
  gap: 12px;
  padding: 32px 24px;
  text-align: center;
}
.centered img {
  margin: auto;
}
.narrow {
  margin: 6vh auto;
  width: min(420px, 100%);
}
.list {
  padding-block: 4px;
}
.list li {
  padding: 12px 0;
}
.list li + li {
  border-top: 1px solid var(--outline);
}
.summary {
  flex: 1 1 50%;
}
.caption {
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
.reading {
  font-family: var(--reading-font);
}
.user-text {
  white-space: pre-wrap;
}

@media (max-width: 960px) {
  .site-header nav {
    flex-basis: 100%;
    order: 1;
  }
  .editor-email {
    display: none;
  }
}
