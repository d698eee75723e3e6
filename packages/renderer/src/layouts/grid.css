.tile {
  display: grid;
  grid-column: auto;
  grid-template-columns: 100%;

  & .face {
    flex-direction: column;
    align-items: stretch;
    justify-content: space-between;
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
    margin-top: auto;
    padding: 10px 12px;
  }

  /* An arrow holds the corner of a tile that has no picture. */
  & .words:first-child {
    padding-top: 44px;
  }

  & .words:first-child::before {
    content: "";
    position: absolute;
    top: 18px;
    right: 18px;
    padding: 6px;
    background: var(--muted);
    clip-path: var(--arrow);
  }
}
