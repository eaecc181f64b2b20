/* A phone's text input has no focus ring and no intrinsic width. Phone bundles omit this file. */
input,
textarea {
  min-width: 0;
  outline: none;
}
