.tile {
  display: grid;
  grid-column: auto;
  grid-template-columns: 100%;

  & .face {
    flex-direction: column;
    align-items: stretch;
    min-height: 120px;
  }

  & .face img {
    width: 100%;
    height: auto;
    aspect-ratio: 4/3;
    border-radius: var(--inner-radius);
  }

  & .words {
    flex: none;
    padding-block: 10px;
    padding-inline: 12px 6px;
  }

  /* An arrow holds the corner of a tile that has no picture. */
  & .words:first-child {
    margin-top: auto;
    padding-top: 44px;
  }

  & .words:first-child::before {
    content: "";
    position: absolute;
    top: 18px;
    inset-inline-end: 18px;
    padding: 6px;
    background: var(--muted);
    clip-path: var(--arrow);
  }
}
