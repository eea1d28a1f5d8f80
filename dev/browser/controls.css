.controls {
  --primary: #1747e6;
  --tint: #eef2ff;
  --quiet: #5b6270;
  --border: #d5d9e0;
  --text: #16181d;
  --surface: white;
  color: var(--text);
  accent-color: var(--primary);

  :where(h1, h2, strong) {
    margin: 0;
    font-family: Inter-SemiBold, sans-serif;
    font-weight: normal;
  }

  :where(button, select, input:not([type='checkbox'], [type='radio'])) {
    box-sizing: border-box;
    min-width: 0;
    min-height: 28px;
    padding: 0 8px;
    border: 1px solid var(--border);
    border-radius: 7px;
    background: var(--surface);
    color: var(--text);
    font: inherit;
  }

  :where(button) {
    color: var(--primary);
    font-family: Inter-SemiBold, sans-serif;
    cursor: pointer;
  }

  :where(button:hover) {
    background: var(--tint);
  }

  button:disabled {
    opacity: 0.5;
    cursor: default;
  }

  button.primary {
    border-color: var(--primary);
    background: var(--primary);
    color: var(--surface);
  }
}
