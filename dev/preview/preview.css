/* A phone has no scrollbars, and the app draws its own focus border. */
#root * {
  scrollbar-width: none;
}

#root input,
#root textarea {
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
#root textarea {
  field-sizing: content;
}

/* On a phone, `thumbColor` also applies to a switch that is on. */
#root div:has(+ input[role="switch"]) {
  background-color: #ffffff !important;
}

#root .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
}

.map-label {
  font: 12px Barlow_500Medium;
  position: absolute;
  transform: translate(-50%, -50%);
  white-space: nowrap;
}

.map-label::after {
  content: attr(data-name);
}

.workbench {
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: center;
  justify-content: center;
  background: #64748b;
  font: 14px system-ui;
}

.workbench iframe {
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #020617;
  border-radius: 32px;
}

#controls {
  width: 320px;
  max-height: calc(100vh - 28px);
  padding: 4px 20px 20px;
  overflow-y: auto;
  border-radius: 20px;
  background: #0f172a;
  color: #ffffff;
  color-scheme: dark;
}

#controls h2 {
  margin: 16px 0 8px;
  color: #94a3b8;
  font-weight: 600;
}

#controls button,
#controls select {
  max-width: 100%;
  margin: 0 6px 6px 0;
  padding: 7px 12px;
  border-radius: 10px;
  background: #334155;
}

#controls button[aria-pressed="true"] {
  background: #15803d;
}

#controls label {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 3px 0;
}

#controls p {
  color: #94a3b8;
}
