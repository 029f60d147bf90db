/* Makes text inputs behave as they do on iOS. */
textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}
