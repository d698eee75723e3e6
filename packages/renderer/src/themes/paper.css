.surface {
  border-color: var(--line);
  box-shadow: 0 1px 2px #0000000a;
}
