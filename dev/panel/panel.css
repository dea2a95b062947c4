.panel {
  position: fixed;
  inset: 0 0 0 calc(var(--phone-left) + var(--phone-width) + 44px);
  padding: calc(var(--phone-top) - 12px) var(--phone-left) 16px 0;
  overflow-y: auto;
  font: 13px/20px var(--regular);
}

/* No specificity of its own, so that any class below can restyle an element. */
:where(.panel) {
  * {
    box-sizing: border-box;
    margin: 0;
  }

  h1 {
    font: 20px/28px var(--bold);
  }

  h2 {
    font: 15px/22px var(--bold);
  }

  p,
  time,
  label {
    color: var(--muted);
  }

  section {
    display: grid;
    gap: 10px;
    margin-top: 12px;
    padding: 14px 16px 16px;
    border: 1px solid var(--line);
    border-radius: 16px;
    background: var(--card);
  }

  form {
    display: grid;
    gap: 4px;
  }

  input,
  button {
    min-height: 44px;
    padding: 0 12px;
    border-radius: 10px;
  }

  input {
    width: 100%;
    border: 1px solid var(--outline);
    background: none;
    color: inherit;
    font: 14px var(--regular);
  }

  button {
    flex: 1 0 auto;
    border: 0;
    background: var(--tint);
    color: var(--ink);
    font: 13px/20px var(--bold);
    cursor: pointer;

    &[type='submit'] {
      background: var(--accent);
      color: var(--on-accent);
    }

    &:enabled:hover {
      filter: brightness(0.96);
    }

    &:enabled:active {
      filter: brightness(0.88);
    }

    &:disabled {
      background: var(--wash);
      color: var(--outline);
      cursor: default;
    }
  }

  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(350px, 1fr));
  column-gap: 12px;
}

.panel-row {
  display: flex;
  gap: 8px;
}

.samples {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.notices {
  display: grid;
  gap: 8px;
  max-height: 300px;
  padding: 0;
  overflow-y: auto;
  list-style: none;

  button {
    display: grid;
    grid-template-columns: 1fr auto;
    gap: 2px 8px;
    width: 100%;
    padding: 10px 12px;
    background: var(--wash);
    color: var(--text);
    font-family: var(--regular);
    text-align: left;
    overflow-wrap: anywhere;
    outline-offset: -2px;
  }

  strong {
    font: 13px/20px var(--bold);
  }

  span {
    grid-column: 1 / -1;
  }
}
