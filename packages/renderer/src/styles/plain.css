main {
  display: grid;
  grid-template-columns: 100%;
  align-content: center;
  max-width: 440px;
  padding-top: 40px;
}

main > .surface {
  padding: 28px 24px;

  & > p:not([class]) {
    color: var(--muted);
  }

  & > svg {
    width: 56px;
    height: 56px;
    padding: 10px;
    border-radius: var(--radius);
    background: var(--accent);
    color: var(--on-accent);
  }
}
