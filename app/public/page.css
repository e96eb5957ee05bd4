/* The page around the app. The build adds the fonts and the icons. */

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: light-dark(#f9fdff, #0f1519);
  font-family: Roboto, sans-serif;
}

#root {
  display: flex;
}

/* Shown until the app has started. */
#root:empty {
  background: url('/icon.svg') center / 72px no-repeat;
}

:focus-visible:not(input, textarea) {
  outline: 2px solid light-dark(#0077aa, #8ccdf7);
  outline-offset: -2px;
}

* {
  scrollbar-width: thin;
}

/* A screen at rest keeps its layout, and so its scroll position. */
[data-resting] * {
  visibility: hidden !important;
}

[data-icon]::before {
  display: block;
  width: 1em;
  font-family: icons;
  font-style: normal;
  font-weight: 400;
  content: '';
}

[data-initial]::before {
  font-weight: 500;
  content: attr(data-initial);
}
