/* A browser rings whatever a script focuses, as React does after moving a tile. */
[data-pointing] :focus-visible:not(input) {
  outline: none;
}
