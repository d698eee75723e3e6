.socials {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 10px;
  padding: 10px 0;

  & a {
    display: grid;
    place-content: center;
    width: 46px;
    height: 46px;
    border: 1px solid var(--line);
    background: #ffffff0f;
    border-radius: var(--button-radius, 50%);
    transition: 0.12s ease-out;
    transition-property: transform, border-color;
  }

  & a:hover {
    border-color: var(--text);
  }

  & a:active {
    transform: scale(0.94);
  }

  & svg {
    width: 20px;
    height: 20px;
  }
}

/* At the top, the icons read as part of the profile. */
:first-child > .socials {
  margin-top: -6px;
  padding-top: 0;
}
