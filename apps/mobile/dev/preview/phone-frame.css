html {
  background: #20282b;
}

/* The transform also confines modals, which are fixed, to the phone's width. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}

input,
textarea {
  outline: none;
}

/* A multiline field grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A phone draws no truncated line in a text's padding. */
[style*='line-clamp'] {
  overflow: clip !important;
  overflow-clip-margin: content-box 4px;
}
