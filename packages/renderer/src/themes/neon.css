:root {
  --thumb-radius: 50%;
}

h1,
.heading {
  text-shadow:
    0 0 6px var(--glow),
    0 0 22px var(--glow);
}

.surface,
.avatar {
  border: 2px solid var(--accent);
  box-shadow:
    0 0 16px var(--glow),
    inset 0 0 12px -2px var(--glow);
}

#blocks {
  gap: 18px;
}

.initial {
  background: none;
  color: inherit;
}

.socials a {
  border-color: var(--glow);
  color: var(--accent);
}
