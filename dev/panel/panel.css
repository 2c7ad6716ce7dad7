.panel {
  display: flex;
  flex: 1 1 320px;
  flex-wrap: wrap;
  gap: 12px;

  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    width: 100%;
    padding: 12px 4px 4px;
  }
}

.column,
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.column {
  flex: 1 1 320px;
}

section {
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 20px;
  font-weight: 800;
}

h2 {
  color: var(--muted);
  font-size: 12px;
  letter-spacing: 1px;
  text-transform: uppercase;
}

p,
small,
code {
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}

small {
  display: block;
}

code {
  font-size: 12px;
  white-space: nowrap;
}

a {
  color: var(--accent);
  font-weight: 600;
}

[role='alert'] {
  color: var(--danger);
}

button,
input {
  min-width: 0;
  padding: 8px 12px;
  border: none;
  border-radius: 12px;
  background: var(--raised);
  color: inherit;
  font: inherit;
}

button {
  font-weight: 600;
  cursor: pointer;

  &:hover,
  &[aria-pressed='true'] {
    background: var(--accent-tint);
    color: var(--accent);
  }

  &:active {
    opacity: 0.7;
  }
}

.row {
  display: flex;
  gap: 8px;

  input {
    flex: 1;
  }
}

.tiles {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;

  input {
    width: 38px;
    height: 22px;
    margin: 0;
    appearance: none;
    background: radial-gradient(circle, #fff 8px, transparent 9px) left / 22px no-repeat
      var(--border);
    transition: background 120ms;
  }

  input:checked {
    background-color: #5b54ec;
    background-position: right;
  }
}

.scan-targets {
  max-height: 306px;
  margin-inline: -8px;
  overflow-y: auto;
}

.scan-target {
  display: flex;
  gap: 8px;
  justify-content: space-between;
  width: 100%;
  padding: 8px;
  background: none;
  font-weight: 400;

  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.output {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.printouts {
  display: grid;
  justify-content: center;
  gap: 12px;
  max-height: 420px;
  padding: 8px 0;
  overflow-y: auto;
}
