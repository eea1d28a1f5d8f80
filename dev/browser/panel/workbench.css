.workbench {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 28px;
  height: 100%;
  background: #d9dde5;

  > * {
    flex: none;
    height: min(844px, 100% - 32px);
    border: 0;
    background: white;
  }

  > iframe {
    width: 390px;
    border-radius: 24px;
    box-shadow: 0 12px 40px rgb(22 24 29 / 18%);
  }

  @media (max-width: 759px) {
    > iframe {
      width: 100%;
      height: 100%;
      border-radius: 0;
    }

    > iframe + .panel {
      display: none;
    }
  }
}

.panel {
  width: 310px;
  overflow-y: auto;
  border-radius: 14px;
  font-size: 12.5px;
  line-height: 1.4;
  overflow-wrap: anywhere;
  scrollbar-width: thin;

  h1 {
    padding: 12px 14px;
    font-size: 14px;
  }

  > details {
    padding: 9px 14px;
    border-top: 1px solid #e4e7ec;

    > summary {
      font-family: Inter-SemiBold, sans-serif;
    }

    > div {
      margin-top: 8px;
    }
  }

  summary {
    cursor: pointer;
  }

  > details > div,
  ul {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
  }

  ul {
    max-height: 200px;
    overflow-y: auto;
    list-style: none;
  }

  p,
  ul {
    margin: 0;
    padding: 0;
    white-space: pre-line;
  }

  small {
    display: block;
    color: var(--quiet);
    font-size: 12px;
  }

  a {
    color: var(--primary);
  }

  [role='alert'] {
    color: #c81e1e;
  }

  label,
  .row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px;
  }

  label {
    justify-content: space-between;
  }

  select {
    max-width: 100%;
  }

  .row > input,
  .row > select {
    flex: 1;
  }
}
