.note {
  padding: 4px 0;
  text-align: var(--align, center);

  &.long {
    line-height: 1.625;
    text-align: start;
  }
}
