.words:not(.offer) {
  text-align: var(--align, center);
}

/* Balances the picture, so that the title stays in the middle. */
img + .words:not(.offer) {
  margin-inline-end: var(--indent, 44px);
}

summary > .words:not(.offer):first-child {
  padding-inline-start: var(--indent, 36px);
}
