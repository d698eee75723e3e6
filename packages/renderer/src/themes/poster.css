:root {
  --button-radius: 2px;
  --hovered: translate(-1px, -1px);
  --pressed: translate(3px, 3px);
}

#blocks {
  gap: 18px;
}

#profile h1 {
  font-size: 2.25rem;
  line-height: 2.5rem;
  letter-spacing: -0.035em;
}

.surface,
.avatar,
.socials a {
  border: 2px solid #111;
  background: #fff;
  color: #111;
  box-shadow: 4px 4px var(--page-text);
}

.socials a {
  box-shadow: 2px 2px var(--page-text);
}

.heading {
  font-size: 1.25rem;
  text-transform: uppercase;
}
