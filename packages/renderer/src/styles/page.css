#profile {
  padding: 48px 0 24px;
  text-align: center;

  & p {
    max-width: 30rem;
    margin: 6px auto 0;
    color: var(--muted);
    text-wrap: balance;
  }
}

.avatar {
  width: 96px;
  height: 96px;
  margin: 0 auto 16px;
  border-radius: 50%;
  background: var(--line);
}

.initial {
  display: grid;
  place-content: center;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 40px;
  font-weight: 600;
}

#blocks {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 14px;
}

.block {
  grid-column: span 2;
}

/* A very long page lays out its end as it is reached, where shadows can be spared the clipping. */
@supports (overflow-clip-margin: 18px) {
  [data-page] .block:nth-child(n + 101) {
    content-visibility: auto;
    contain-intrinsic-size: auto 60px;
    overflow-clip-margin: 18px;
  }
}

a.surface,
details.surface {
  text-decoration: none;
  transition: 0.12s ease-out;
  transition-property: transform, box-shadow, border-color;
}

@media (hover: hover) {
  a.surface:hover,
  details.surface:not([open]):hover {
    transform: var(--hovered, translateY(-2px));
  }
}

.block > a.surface:active,
.block > details.surface:not([open]):active {
  transform: var(--pressed, scale(0.98));
}

/* A ring around a whole card lies on the page, not on the card. */
a.surface:focus-visible,
details:not([open]) > .face:focus-visible {
  outline-color: var(--page-text);
}

.face {
  --arrow: polygon(20% 0, 100% 0, 100% 80%, 87% 80%, 87% 22%, 9% 100%, 0 91%, 78% 13%, 20% 13%);
  position: relative;
  display: flex;
  align-items: center;
  min-height: 58px;
  padding: 7px;
  border-radius: var(--radius);
  cursor: pointer;
  font-weight: 600;
  line-height: 1.375;

  & img {
    width: 44px;
    height: 44px;
    border-radius: var(--thumb-radius, var(--inner-radius));
    background: var(--line);
  }
}

a.face {
  min-height: 60px;
}

.words {
  flex: 1;
  min-width: 0;
  padding: 6px 12px;

  & small {
    display: block;
    color: var(--muted);
    font-size: 0.875rem;
    font-weight: 400;
    line-height: 1.25rem;
    text-align: -webkit-match-parent;
  }
}

.action {
  flex: none;
  margin-inline-end: 5px;
  padding: 8px 16px;
  border-radius: var(--button-radius, 24px);
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.875rem;
  line-height: 1.25rem;
}

@media (min-width: 660px) {
  #profile {
    padding-top: 72px;
  }

  h1 {
    font-size: 2rem;
    line-height: 2.5rem;
  }
}
