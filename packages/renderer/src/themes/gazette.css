:root {
  --align: start;
  --indent: 0;
  --button-radius: 0;
  --hovered: none;
  --pressed: translateX(3px);
}

#profile {
  margin-bottom: 20px;
  border-bottom: 4px double;

  & h1 {
    font-size: 2.5rem;
    font-weight: 600;
    line-height: 2.875rem;
  }
}

#blocks {
  gap: 0 20px;
}

.block > .surface {
  border-width: 0 0 1px;
  border-color: var(--line);
}

#blocks .face {
  padding: 10px 0;
  font-size: 1.125rem;
  line-height: 1.5rem;

  & img {
    margin-inline-start: 0;
  }

  &:hover .words {
    text-decoration: underline 1px;
    text-underline-offset: 4px;
  }
}

.block .words:first-child,
.tile .words,
.card .words,
.photo figcaption {
  padding-inline-start: 0;
}

.row a.face::after {
  content: "";
  margin-inline-end: 14px;
  padding: 6px;
  background: var(--accent);
  clip-path: var(--arrow);
}

.unfolded {
  padding-inline: 0;
}

.photo,
.note {
  padding-top: 16px;
}

.note {
  padding-bottom: 16px;
}

.heading {
  padding: 32px 0 4px;
  border-bottom: 2px solid;
  font-size: 0.8125rem;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}
