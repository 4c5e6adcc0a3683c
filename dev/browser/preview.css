/* Makes two react-native-web controls behave like their native counterparts. */

/* A multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A switch keeps its `thumbColor` when it is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
