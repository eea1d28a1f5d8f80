.map {
  position: absolute;
  inset: 0;
  isolation: isolate;

  > div {
    height: 100%;
  }

  button {
    display: block;
    padding: 0;
    border: 0;
    border-radius: 50%;
    background: none;
    cursor: pointer;
    pointer-events: auto;
  }

  /* Only a pin's round button takes a tap, so its corners never cover a neighbour. */
  .maplibregl-marker,
  button * {
    pointer-events: none;
  }
}
