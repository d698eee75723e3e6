.face {
  flex-wrap: wrap;
  font-size: 1.0625rem;
  line-height: 1.5rem;

  & img {
    width: 100%;
    height: auto;
    aspect-ratio: 16/9;
    border-radius: var(--inner-radius);
  }
}

.words {
  padding: 12px;
}

a.face::after {
  content: "";
  padding: 6px;
  margin-inline-end: 14px;
  background: var(--muted);
  clip-path: var(--arrow);
}
