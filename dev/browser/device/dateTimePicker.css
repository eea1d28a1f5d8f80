.picker {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: flex-end;

  form {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 16px 10px;
    padding: 20px 16px 24px;
    border-radius: 20px 20px 0 0;
    background: var(--surface);
  }

  h2 {
    grid-column: 1 / -1;
    font-size: 18px;
  }

  label {
    display: grid;
    gap: 6px;
    color: var(--quiet);
    font-size: 14px;
  }

  input,
  button {
    height: 52px;
    border-radius: 12px;
    font-size: 16px;
  }
}
