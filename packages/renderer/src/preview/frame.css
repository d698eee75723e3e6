html {
  scrollbar-width: none;
  /* Anchoring would follow a moved block, and the page would seem to jump. */
  overflow-anchor: none;
  -webkit-touch-callout: none;
  user-select: none;
}

#profile,
.block {
  cursor: pointer;
}

[data-label] {
  position: relative;
}

[data-label]::after {
  content: attr(data-label);
  position: absolute;
  z-index: 1;
  pointer-events: none;
  top: -9px;
  right: 8px;
  max-width: calc(100% - 16px);
  padding: 3px 8px;
  border-radius: 10px;
  background: #1f4fd1;
  box-shadow: 0 0 0 1.5px #fff;
  color: #fff;
  font:
    600 11px/14px system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

/* Icons reach the top of their block, where a card has padding. */
[data-type="socials"][data-label]::after {
  top: -20px;
}
