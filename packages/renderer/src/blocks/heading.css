.heading {
  padding-top: 18px;
  font-size: 1.125rem;
  line-height: 1.625rem;
  text-align: var(--align, center);
  text-wrap: balance;
}

:first-child > .heading {
  padding-top: 0;
}
