.phone-frame {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #e9e7e2;
  color: #222222;
  font:
    14px/1.5 system-ui,
    sans-serif;
}
.phone-frame iframe {
  width: 390px;
  height: min(844px, 94vh);
  border: 0;
  border-radius: 28px;
  box-shadow: 0 12px 48px rgba(0, 0, 0, 0.2);
}
.phone-frame aside {
  width: 300px;
  max-height: 94vh;
  overflow-y: auto;
}
.phone-frame h1 {
  font-size: 26px;
  font-weight: 700;
}
.phone-frame h2 {
  flex-basis: 100%;
  font-weight: 700;
}
.phone-frame a {
  color: #b23408;
  text-decoration: underline;
}
.phone-frame section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 16px;
  padding: 16px;
  border-radius: 16px;
  background: #ffffff;
  accent-color: #d43f0d;
}
.phone-frame label {
  display: flex;
  flex-basis: 100%;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.phone-frame button,
.phone-frame select {
  padding: 6px 12px;
  border: 1px solid #dddddd;
  border-radius: 8px;
  background: #ffffff;
}

/* The selectors repeat the class to win against Leaflet's own style sheet. */
.leaflet-container.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: #f1eee5;
}

[role='searchbox'] {
  outline: none;
}

/* Leaflet blends tiles additively, which draws white seams at a fractional zoom. */
.leaflet-container.leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
}

/* A covered page keeps its layout, as on a phone. With `display: none`, sheets and lists measure 0. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
