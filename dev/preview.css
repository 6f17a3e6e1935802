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

/* A textarea has one text colour, which must stay legible over the active match. */
#input-highlights [data-testid='active-match'] {
  background-color: #ffb83073;
  color: transparent;
}

/* Each paragraph takes its own direction, as in a native text view. */
textarea,
[dir='auto'] {
  unicode-bidi: plaintext;
}

/*
 * A native stack keeps the layout of a covered screen. The web stack sets `display: none`, in which
 * FlashList measures every row as empty and then renders all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* With a mouse, the app is shown in a phone-sized column. */
@media (pointer: fine) and (min-width: 600px) {
  #screens {
    align-self: center;
    width: 390px;
    overflow: hidden;
    box-shadow: 0 0 0 1px #8884;
  }
}
