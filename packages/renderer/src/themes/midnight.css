body {
  background: radial-gradient(70% 360px at 50% 0, #6d7dff2b, #6d7dff00) no-repeat;
}

.surface {
  border-color: var(--line);
  box-shadow: inset 0 1px #ffffff14;
}

.avatar {
  box-shadow: 0 0 0 5px var(--card);
}
