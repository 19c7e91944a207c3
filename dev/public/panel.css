/* The page around the phone. The phone itself is an iframe, so that the app measures a phone-sized window. */
body.panel-layout {
  display: flex;
  justify-content: center;
  align-items: safe center;
  gap: 32px;
  box-sizing: border-box;
  padding: 16px;
  background: #161a24;
  color: #e2e8f0;
  font:
    14px/20px system-ui,
    sans-serif;
}

.panel-layout > :is(#root, .status-bar, .home-indicator) {
  display: none;
}

.panel-layout > iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 20px);
  border: 10px solid #000;
  border-radius: 54px;
  box-shadow:
    0 0 0 1px #2b3750,
    0 24px 64px #0008;
}

.panel-layout > aside {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  align-content: start;
  gap: 12px;
  flex: 0 1 700px;
  height: min(864px, 100%);
  overflow-y: auto;
  scrollbar-width: thin;

  & .column {
    display: grid;
    align-content: start;
    gap: 12px;
  }

  & header {
    grid-column: 1 / -1;
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  & h1 {
    margin: 0;
    font-size: 20px;
  }

  & h2 {
    margin: 0 0 4px;
    color: #a3b1c6;
    font-size: 12px;
    letter-spacing: 1.4px;
    text-transform: uppercase;
  }

  & section {
    padding: 12px 14px;
    border: 1px solid #94a3b829;
    border-radius: 14px;
    background: #101827;
  }

  & p {
    margin: 4px 0 0;
    color: #a3b1c6;
  }

  & label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 32px;
  }

  & input {
    width: 16px;
    height: 16px;
    margin: 0;
    accent-color: #39ff14;
  }

  & :is(select, button, a) {
    padding: 4px 10px;
    border: 1px solid #2b3750;
    border-radius: 8px;
    background: #0b1220;
    color: inherit;
    font: inherit;
    text-decoration: none;
    cursor: pointer;
  }

  & select {
    width: 140px;
    padding: 2px 6px;
  }

  & :is(button, a):hover {
    border-color: #39ff14;
  }

  & button:disabled {
    opacity: 0.4;
    pointer-events: none;
  }

  & code {
    color: #e2e8f0;
    user-select: all;
  }

  & .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    padding-block: 4px;
  }

  & .notification {
    display: grid;
    width: 100%;
    margin-top: 6px;
    padding: 8px 10px;
    text-align: start;
  }

  & small {
    color: #a3b1c6;
    font-size: 12px;
  }
}
