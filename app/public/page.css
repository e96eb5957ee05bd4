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

/* A control's picture covers its outline, so the ring is drawn again on top, in two tones that show
   on any photo or fill. */
:is([role='button'], [role='link'], [role='checkbox'], [role='radio']):focus-visible::after {
  position: absolute;
  inset: 0;
  z-index: 1;
  border-radius: inherit;
  box-shadow:
    inset 0 0 0 2px light-dark(#0077aa, #8ccdf7),
    inset 0 0 0 4px light-dark(#f9fdff, #0f1519);
  pointer-events: none;
  content: '';
}

/* Paper rounds and clips these from outside, which would cut the ring into pieces. */
[data-testid='icon-button'] {
  border-radius: inherit;
}

* {
  scrollbar-width: thin;
}

/* As on phones, one long word does not make a text of a few lines wider than its row. */
[style*='line-clamp'] {
  min-width: 0;
}

/* As on phones, a field of several lines grows with its text. */
textarea {
  field-sizing: content;
}

/* Clear of a heading that sticks to the top. */
[data-grid-item] {
  scroll-margin-top: 48px;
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
