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

[data-label]::before,
[data-label]::after {
  position: absolute;
  z-index: 1;
  pointer-events: none;
}

[data-label]::before {
  content: "";
  inset: 0;
  border-radius: var(--radius);
  background: linear-gradient(90deg, #4d7cfe3d calc(var(--share) * 100%), #0000 0);
}

[data-label]::after {
  content: attr(data-label);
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
