/* These rules make the browser preview match iOS. */

html {
  scrollbar-gutter: auto !important;
  user-select: none;
}

button {
  text-align: start;
}

/* Text is positioned on iOS, so it is drawn above an earlier absolute sibling. */
:where(.is_Text) {
  position: relative;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* The browser presents a sheet route as a full page. */
[data-testid='sheet'] {
  margin-top: calc(env(safe-area-inset-top) + 10px) !important;
  border-radius: 20px 20px 0 0;
  box-shadow: 0 0 0 100vmax rgba(0, 0, 0, 0.5);
}
