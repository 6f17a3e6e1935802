/* Phones draw neither scroll bar tracks nor focus rings on fields, which show focus themselves. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

input,
textarea,
[role='menuitem'] {
  outline: none;
}

::selection {
  background: #4361ee4d;
}

/* Each paragraph takes its own direction, as in a native text view. */
textarea,
[dir='auto'] {
  unicode-bidi: plaintext;
}

/* With a mouse, the app is shown in a phone-sized column. */
@media (pointer: fine) and (min-width: 600px) {
  #root {
    flex: none;
    width: 390px;
    border-right: 1px solid #8884;
  }
}
