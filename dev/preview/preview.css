/* Inter, where it is installed, resembles a phone's system font. Icons keep their own font. */
#root *:not([style*='material-community']) {
  font-family: Inter, 'Noto Sans CJK SC', system-ui, sans-serif !important;
}

/* A phone breaks a word that is wider than its column. */
:where(#root [dir]) {
  min-width: 0;
}

/* A phone draws no permanent scroll bars. */
* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text input. */
input {
  outline: none;
}
