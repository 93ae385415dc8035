span,
h1,
h2 {
  position: relative;
  box-sizing: border-box;
  margin: 0;
  font-weight: normal;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  /* A name in Arabic or Hebrew runs from the right. */
  unicode-bidi: plaintext;
}
