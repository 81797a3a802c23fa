/* These rules make the browser preview match iOS. */

html {
  scrollbar-gutter: auto !important;
  user-select: none;
}

button {
  text-align: start;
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
