:root {
  color-scheme: light dark;
  font: 14px/20px system-ui, sans-serif;
  color: light-dark(#111827, #fafafa);
  background: light-dark(#e0e3e8, #262c38);
}

body {
  margin: 0;
}

main {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}

iframe {
  flex: none;
  width: 390px;
  height: 844px;
  border: 8px solid #000000;
  border-radius: 28px;
  background: Canvas;
}

details {
  box-sizing: border-box;
  width: 320px;
  padding: 16px;
  border-radius: 12px;
  background: light-dark(#ffffff, #111827);
}

summary {
  font-weight: 600;
  cursor: pointer;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

h2,
p {
  margin: 12px 0 0;
  font-size: 12px;
  color: light-dark(#4b5563, #9ca3af);
  overflow-wrap: anywhere;
}

h2 {
  margin-top: 20px;
  text-transform: uppercase;
  letter-spacing: 0.05em;
}

[role='alert'] {
  color: light-dark(#b91c1c, #f87171);
}

.row {
  display: grid;
  grid-template-columns: 1fr 164px;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
}

select,
button {
  height: 30px;
  font: inherit;
}

@media (max-width: 799px) {
  main {
    flex-direction: column-reverse;
    align-items: center;
    gap: 0;
    padding: 0;
  }

  iframe {
    max-width: 100%;
    max-height: calc(100dvh - 36px);
    border: 0;
    border-radius: 0;
  }

  details {
    width: min(390px, 100%);
    padding: 8px 16px;
    border-radius: 0;
  }
}
