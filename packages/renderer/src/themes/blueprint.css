:root {
  --button-radius: 0;
}

body {
  background:
    linear-gradient(#8fb0ff1f 1px, #0000 0) 0 0 / 24px 24px,
    linear-gradient(90deg, #8fb0ff1f 1px, #0000 0) 50% 0 / 24px 24px;
}

.surface,
.socials a {
  border-color: var(--text);
}

.avatar {
  outline: 1px dashed var(--text);
  outline-offset: 6px;
  margin-bottom: 22px;
}

#profile h1,
.heading {
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

/* A heading sits in a dimension line. */
.heading {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 0.875rem;

  &::before,
  &::after {
    content: "";
    flex: 1 0 16px;
    height: 11px;
    border-inline-start: 1px solid;
    background: linear-gradient(var(--text), var(--text)) 0 5px / 100% 1px no-repeat;
  }

  &::after {
    transform: scaleX(-1);
  }
}
