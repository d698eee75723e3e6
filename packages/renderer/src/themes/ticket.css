:root {
  --button-radius: 6px;
}

#profile h1,
.heading {
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.avatar {
  outline: 3px dotted var(--text);
  outline-offset: 5px;
  margin-bottom: 24px;
}

/* Real holes, so that any background shows through them. */
.block > .surface:not(.photo) {
  padding-inline: 16px;
  outline: 1px dashed var(--glow);
  outline-offset: -5px;
  mask:
    radial-gradient(circle at 0 50%, #0000 9px, #000 9.5px) 0 / 51% 100% no-repeat,
    radial-gradient(circle at 100% 50%, #0000 9px, #000 9.5px) 100% / 51% 100% no-repeat;
}

.block > details.surface:not(.photo) {
  padding-inline: 9px;
}

.block .face {
  padding-block: 10px;
}

.tile .words {
  padding-inline: 4px;
}

/* The mask would cut off a ring drawn outside the card. */
#blocks .face:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: -5px;
}
