.avatar {
  outline: 1px solid var(--outline);
  outline-offset: 5px;
}

.heading {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
