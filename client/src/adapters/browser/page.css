@import '@fontsource-variable/inter/wght.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/*
 * The router hides a covered screen with `display: none`. Its lists would then measure every row
 * as 0 px high, and render them all. This hides the screen and keeps the sizes.
 */
[role='main'] [inert] {
  display: flex !important;
  visibility: hidden;
}

/* Drawn inside the element, because cards clip their content. The colour suits both themes. */
:where(:focus-visible) {
  outline: 2px solid #1f9480;
  outline-offset: -2px;
}

/* A screen's heading takes the focus after a navigation, but it is not a control. */
h1:focus-visible {
  outline: none;
}
