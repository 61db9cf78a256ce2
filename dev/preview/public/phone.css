@font-face {
  font-family: 'Cairo-Regular';
  src: url('/fonts/Cairo-Regular.ttf');
}

@font-face {
  font-family: 'Cairo-SemiBold';
  src: url('/fonts/Cairo-SemiBold.ttf');
}

@font-face {
  font-family: 'Cairo-Bold';
  src: url('/fonts/Cairo-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll bars take no width, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}

/* env() cannot be set, so pad the element that measures the safe area with it. */
body > [style*='safe-area-inset-top'] {
  padding: 44px 0 24px !important;
}

.date-picker {
  margin: 16px;
  padding: 12px;
  font: 20px system-ui;
}
