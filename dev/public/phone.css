/* The insets of a phone with a home button. */
:root {
  --inset-top: 20px;
  --inset-bottom: 0px;
  color-scheme: dark;
}

/* The insets of a phone with a notch. */
@media (min-width: 376px) {
  :root {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }
}

/* CSS cannot assign env(safe-area-inset-*), so this rule pads the element that measures those values. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: #050816;
}

#root {
  display: flex;
}

/* A phone draws neither scrollbars that take up width nor a focus ring around a text field. */
#root * {
  scrollbar-width: none;
}

#root :is(input, textarea) {
  outline: none;
}

/* A phone's multiline field starts at one line and follows its content. */
#root textarea {
  field-sizing: content;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.65);
  color: #f8fafc;
  font: 600 clamp(12px, var(--inset-top) / 3, 15px) system-ui;
}

.status-bar::before {
  content: attr(data-label);
}

/* The battery symbol. */
.status-bar::after {
  content: '';
  width: 18px;
  height: 7px;
  padding: 1px;
  border: 1px solid #a3b1c6;
  border-radius: 3px;
  background: content-box #f8fafc;
}

.home-indicator {
  bottom: calc(var(--inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #f8fafc;
}
