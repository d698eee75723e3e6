:root {
  --button-radius: 14px;
  --pressed: translateY(3px);
}

#blocks {
  row-gap: 18px;
}

.face {
  font-size: 1.0625rem;
  font-weight: 700;
  line-height: 1.5rem;
}

.surface {
  box-shadow: 0 5px var(--glow);
}

.avatar {
  box-shadow:
    0 0 0 4px #fff,
    0 5px 0 4px var(--glow);
  margin-bottom: 22px;
}

.socials a {
  border: 0;
  background: var(--accent);
  color: var(--on-accent);
}

.socials a,
.action,
.button:not(.quiet) {
  box-shadow: inset 0 -3px #0003;
}
