summary::-webkit-details-marker {
  display: none;
}

summary > .words:not(.offer) {
  position: relative;
  padding-inline-end: 36px;

  &::after {
    content: "";
    position: absolute;
    top: calc(50% - 7px);
    inset-inline-end: 15px;
    padding: 3.5px;
    border: solid var(--muted);
    border-width: 0 2px 2px 0;
    transform: rotate(45deg);
    transition: transform 0.24s ease-out;
  }
}

[open] > summary > .words:not(.offer)::after {
  transform: translateY(5px) rotate(225deg);
}

[open] > summary > .action {
  visibility: hidden;
}

.row .face:has(.offer) {
  --thumb-radius: var(--inner-radius);
  padding-block: 11px;

  & img {
    width: 60px;
    height: 60px;
    margin-inline-start: 4px;
  }
}

.unfolded {
  padding: 6px 19px 19px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

.field > label,
legend {
  display: block;
  width: 100%;
  padding: 0 0 6px;
  font-size: 0.875rem;
  font-weight: 600;
}

.hint {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}

input,
select,
textarea,
button {
  color: inherit;
  font: inherit;
}

.field > input,
select,
textarea,
.choices span {
  display: block;
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: var(--inner-radius);
  background: none;
  appearance: none;
}

select {
  padding-right: 40px;
  background:
    linear-gradient(45deg, #0000 50%, var(--muted) 0) right 22px center / 6px 6px no-repeat,
    linear-gradient(-45deg, #0000 50%, var(--muted) 0) right 16px center / 6px 6px no-repeat;
}

option {
  background: Canvas;
  color: CanvasText;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--muted);
  opacity: 1;
}

.field > :focus-visible {
  outline-offset: -1px;
}

.field > [aria-invalid="true"] {
  border-color: var(--danger);
  box-shadow: inset 0 0 0 1px var(--danger);
}

.field-error {
  padding-top: 6px;
  color: var(--danger);
  font-size: 0.875rem;

  &:empty {
    display: none;
  }
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  & label {
    position: relative;
    flex: auto;
    min-width: 64px;
    text-align: center;
  }

  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }

  & :checked + span {
    border-color: var(--accent);
    background: var(--accent);
    color: var(--on-accent);
    forced-color-adjust: none;
  }

  & :focus-visible + span {
    outline: 2px solid var(--text);
    outline-offset: 2px;
  }
}

.button {
  display: block;
  width: 100%;
  padding: 11px 20px;
  border: 1px solid var(--accent);
  border-radius: var(--button-radius, 24px);
  background: var(--accent);
  color: var(--on-accent);
  cursor: pointer;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  transition: transform 0.12s ease-out;

  &:active {
    transform: scale(0.97);
  }

  &:disabled {
    cursor: progress;
    opacity: 0.6;
  }

  &.quiet {
    border-color: var(--outline);
    background: none;
    color: inherit;
  }
}

.notice {
  padding: 10px 14px;
  border: 1px solid;
  border-radius: var(--inner-radius);
  font-size: 0.9375rem;

  &.error {
    color: var(--danger);
  }

  &.success {
    color: var(--success);
  }

  &.info {
    border-color: var(--line);
  }

  /* Out of the flow but not hidden, so that screen readers announce what arrives in it. */
  &:empty {
    position: absolute;
    padding: 0;
    border: 0;
  }
}

.facts {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 10px 24px;
  padding: 16px 0;
  border: solid var(--line);
  border-width: 1px 0;

  & dt {
    color: var(--muted);
  }

  & dd {
    font-weight: 600;
    text-align: right;
  }
}
