/* Makes the browser lay views out as a phone does. Metro omits CSS from Android and iOS bundles. */

/* A text input has no focus ring and no intrinsic width. */
input,
textarea {
  min-width: 0;
  outline: none;
}

/* A multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its size. At zero height, a FlashList would render all of its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
