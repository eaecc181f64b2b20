.reel-editor {
  align-items: start;
  display: flex;
  flex-wrap: wrap;
  gap: 20px;
}
.reel-editor > form {
  flex: 1 1 420px;
  gap: 16px;
  min-width: 0;
}
.reel-editor > section {
  flex: 0 1 360px;
  position: sticky;
  top: 20px;
}
.choice-groups {
  column-gap: 32px;
}
#reel-form:not(:has([value='scheduled']:checked)) .schedule,
video:not([src]) {
  display: none;
}
.reel-card {
  border-radius: 32px 32px 32px 4px;
  min-height: 560px;
  overflow: hidden;
  padding: 0;
}
.reel-card video {
  aspect-ratio: 1;
  background: var(--on-accent);
  vertical-align: top;
  width: 100%;
}
.reel-card header {
  display: grid;
  font-weight: 700;
  gap: 16px;
  padding: 20px;
}
.reel-card header h2 {
  color: inherit;
  font-size: 26px;
  line-height: 1.25;
}
.reel-body {
  font-family: var(--reading-font);
  padding: 20px;
}
.reel-body :is(h1, h2, h3, h4, h5, h6) {
  font-size: 18px;
}
.reel-body :is(ul, ol) {
  padding-left: 20px;
}
.reel-body blockquote {
  background: var(--background);
  border-radius: 16px 16px 16px 4px;
  color: var(--heading);
  font-size: 19px;
  padding: 12px 16px;
}
.reel-body strong {
  color: var(--primary);
}
.reel-body em {
  color: var(--muted);
  font-size: 15px;
  font-style: normal;
}
.reel-body s {
  color: var(--error);
}
