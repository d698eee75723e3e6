*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--page);
  color-scheme: var(--scheme);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100vh;
  min-height: 100svh;
  padding: 0 18px;
  color: var(--text);
  line-height: 1.5;
  overflow-wrap: anywhere;
  /* The same, for Safari before 15.4. */
  word-break: break-word;
  -webkit-font-smoothing: antialiased;
}

main {
  flex: 1;
  width: 100%;
  max-width: 620px;
}

h1 {
  font-size: 1.625rem;
  line-height: 2rem;
  letter-spacing: -0.015em;
  text-wrap: balance;
}

a {
  color: inherit;
}

img,
svg {
  display: block;
  flex: none;
  fill: currentColor;
  object-fit: cover;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

/* Each line takes the direction of its own first letter. */
.prose {
  white-space: pre-line;
  unicode-bidi: plaintext;
}

.surface {
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  background: var(--card);
  color: var(--text);
  color-scheme: var(--scheme);
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 0 20px;
  padding: 40px 0 12px;
  color: var(--muted);
  font-size: 0.75rem;

  & > * {
    display: flex;
    align-items: center;
    gap: 5px;
    min-height: 44px;
    text-underline-offset: 3px;
  }

  & svg {
    width: 16px;
  }
}

@media (prefers-reduced-motion) {
  *,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
