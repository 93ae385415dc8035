[data-touchable] {
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
  -webkit-user-select: none;
}

[data-touchable]:active,
[data-held] {
  opacity: 0.5;
}

[data-touchable][aria-disabled] {
  opacity: 0.35;
  cursor: default;
}
