/* A phone's text input has no focus ring and no intrinsic width. Phone bundles omit this file. */
input,
textarea {
  min-width: 0;
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
