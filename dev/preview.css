/* On iOS a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On iOS a drag does not select text. */
body {
  user-select: none;
}
