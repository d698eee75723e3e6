:root {
  --thumb-radius: 50%;
}

h1 {
  font-weight: 600;
}

.surface {
  box-shadow:
    inset 0 1px #ffffff29,
    0 6px 12px -8px #45200f99;
}

.initial {
  background: var(--card);
  color: #fff8f0;
}
