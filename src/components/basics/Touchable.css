/* Laid out as a View is. */
button {
  position: relative;
  /* Otherwise the pressed opacity would restack the button, and lay the page out. */
  z-index: 0;
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
  margin: 0;
  padding: 0;
  border: 0 solid;
  background: none;
  text-align: start;
  appearance: none;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
  -webkit-user-select: none;
}

button:active,
button[data-held] {
  opacity: 0.5;
}

button:disabled {
  opacity: 0.35;
  cursor: default;
}
