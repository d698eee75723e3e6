:root {
  --button-radius: 18px 4px;
}

h1,
.heading {
  font-weight: 500;
}

#profile h1 {
  font-size: 2rem;
  line-height: 2.5rem;
}

.heading {
  font-size: 1.375rem;
}

.face {
  font-weight: 500;
}

.surface,
.avatar {
  box-shadow: 0 12px 24px -14px #2c215259;
}
