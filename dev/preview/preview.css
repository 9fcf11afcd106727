/* A phone draws no focus outline on text fields, and no permanent scrollbars. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
