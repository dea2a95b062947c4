.picker {
  display: flex;
  flex-direction: column;
  gap: 4px;
  color: var(--text);
  font: 15px/23px var(--regular);

  input {
    box-sizing: border-box;
    width: 100%;
    min-height: 48px;
    padding: 0 14px;
    border: 1px solid var(--outline);
    border-radius: 10px;
    background: var(--card);
    color: inherit;
    font: 17px var(--regular);

    &[type='time'] {
      min-height: 72px;
      font-size: 36px;
      text-align: center;
    }

    /* The browser's own pop-up would open outside the phone. */
    &::-webkit-calendar-picker-indicator {
      display: none;
    }
  }

  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: -1px;
  }
}

.calendar button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;

  &:hover {
    background: var(--wash);
  }

  &:active,
  &[aria-current='date'] {
    background: var(--tint);
    color: var(--ink);
    font-family: var(--bold);
  }

  &[aria-pressed='true'] {
    background: var(--accent);
    color: var(--on-accent);
    font-family: var(--bold);
    outline-offset: 2px;
  }
}

.calendar-month {
  display: flex;
  align-items: center;

  span {
    flex: 1;
    font: 17px/24px var(--bold);
  }

  svg {
    width: 22px;
    fill: none;
    stroke: var(--accent);
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
}

.calendar-days {
  display: grid;
  /* Always six weeks, so that paging does not move the arrows. */
  grid-template: 24px repeat(6, 44px) / repeat(7, 1fr);
  place-items: center;
  /* On a narrow phone, seven full-size targets reach into the gutters. */
  margin-inline: min(0px, (100% - 7 * 44px) / 2);

  span {
    color: var(--muted);
    font-size: 12px;
  }
}
