:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}
.button,
::file-selector-button {
  align-items: center;
  background: var(--primary);
  border: 2px solid transparent;
  border-radius: 15px;
  color: var(--on-primary);
  cursor: pointer;
  display: inline-flex;
  font: inherit;
  font-weight: 700;
  justify-content: center;
  min-height: 48px;
  padding: 0 20px;
}
.button:hover,
.chip:hover {
  filter: brightness(0.96);
}
.button.outlined,
::file-selector-button {
  background: var(--surface);
  border-color: var(--outline);
  color: var(--text);
}
.button.danger {
  background: var(--error-surface);
  color: var(--error);
}
::file-selector-button {
  margin-right: 12px;
}
fieldset {
  border: 0;
  padding: 0;
}
legend {
  padding: 0 0 6px;
}
.field,
legend {
  color: var(--heading);
  font-weight: 700;
  text-align: left;
}
.field {
  display: grid;
  gap: 6px;
}
.field :is(input, textarea),
.search input {
  background: var(--surface);
  border: 2px solid var(--outline);
  border-radius: 24px;
  color: var(--text);
  font:
    16px/1.4 Nunito,
    sans-serif;
  min-width: 0;
  padding: 11px 18px;
  width: 100%;
}
.field textarea {
  border-radius: 20px;
  font-family: var(--reading-font);
  resize: vertical;
}
.field input[type='file'] {
  border-radius: 20px;
  border-style: dashed;
  padding: 8px;
}
::placeholder {
  color: var(--muted);
}
.search {
  flex: 1 1 240px;
}
.chip {
  align-items: center;
  background: var(--surface);
  border: 2px solid var(--outline);
  border-radius: 999px;
  color: var(--text);
  cursor: pointer;
  display: inline-flex;
  font-size: 14px;
  font-weight: 700;
  gap: 8px;
  min-height: 48px;
  padding: 0 14px;
}
.chip input {
  accent-color: var(--primary);
}
.chip:is([aria-current], :has(:checked)) {
  background: var(--surface-variant);
  border-color: var(--primary);
}
.tag {
  background: var(--surface-variant);
  border-radius: 12px 12px 12px 4px;
  font-size: 13px;
  font-weight: 700;
  padding: 4px 10px;
  text-align: center;
}
.reel-tag {
  width: 88px;
}
.tip,
.culture,
.grammar {
  color: var(--on-accent);
}
.tip {
  background: var(--yellow);
}
.culture {
  background: var(--coral);
}
.grammar {
  background: var(--green);
}
.scheduled,
.hidden-post {
  background: var(--primary);
  color: var(--on-primary);
}
.notice,
.error {
  border-radius: 15px;
  padding: 12px 16px;
}
.notice,
.published {
  background: var(--success-surface);
  color: var(--success);
}
.error,
.reason {
  background: var(--error-surface);
  color: var(--error);
}
