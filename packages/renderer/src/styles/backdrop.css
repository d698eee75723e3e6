.backdrop {
  position: fixed;
  inset: 0;
  z-index: -1;
  /* The large viewport, so that nothing jumps when a phone's toolbar slides away. */
  height: 100vh;
  overflow: hidden;
  /* Always a layer of its own, so that a frame blends it exactly as a whole page does. */
  will-change: transform;

  & img {
    width: 100%;
    height: 100%;
  }

  &::after {
    content: "";
    position: absolute;
    inset: 0;
    background: var(--veil);
  }

  /* Only the transform moves, which the compositor does without painting again. */
  & i {
    position: absolute;
    margin: calc(-1 * var(--reach));
    padding: var(--reach);
    border-radius: 50%;
    background: var(--fill);
    transform: translate(var(--from));
    animation: glide var(--time) ease-in-out infinite alternate;
  }
}

@keyframes glide {
  to {
    transform: translate(var(--to));
  }
}
