.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;

  label {
    color: var(--text);
    font-size: 15px;
    cursor: pointer;
  }

  input {
    flex: none;
    width: 50px;
    min-height: 30px;
    padding: 3px;
    border: 0;
    border-radius: 15px;
    background: var(--outline);
    appearance: none;
    cursor: pointer;

    &::before {
      content: '';
      display: block;
      width: 24px;
      height: 24px;
      border-radius: 50%;
      background: var(--card);
      transition: translate 120ms;
    }

    &:checked {
      background: var(--accent);
    }

    &:checked::before {
      translate: 20px;
    }
  }
}
