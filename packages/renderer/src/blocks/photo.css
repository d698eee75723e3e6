.photo {
  display: block;
  overflow: hidden;

  & figure {
    display: flex;
    flex-direction: column;
    height: 100%;
  }

  & img {
    flex: auto;
    width: 100%;
    height: auto;
    background: var(--line);
  }

  & figcaption {
    padding: 12px 19px;
    font-size: 0.875rem;
    line-height: 1.25rem;
    text-align: var(--align, center);
  }
}

.tile .photo img {
  aspect-ratio: 1;
}
