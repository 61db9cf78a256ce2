:root {
  color-scheme: light dark;
}

body {
  margin: 0;
  background: light-dark(#cfd8d9, #242b2c);
  font: 14px/1.4 system-ui, sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
  padding: 10px 24px;
  background: Canvas;
}

h1 {
  margin: 0;
  font-size: 16px;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}

label {
  display: flex;
  align-items: center;
  gap: 8px;
}

button,
select {
  padding: 4px 8px;
  font: inherit;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
  margin: 0 0 12px;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: Canvas;
}

legend,
fieldset label {
  width: 100%;
}

legend {
  float: left;
  padding: 0;
  font-weight: 600;
}

.phone {
  display: flex;
  align-items: flex-start;
  gap: 16px;
}

.controls {
  width: 270px;
}

.bezel {
  overflow: hidden;
  border: 10px solid #111;
  border-radius: 36px;
}

.screen {
  position: relative;
}

.screen iframe {
  display: block;
  border: 0;
  background: Canvas;
}

.camera-cutout,
.home-indicator {
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 12px;
  pointer-events: none;
}

.camera-cutout {
  top: 10px;
  width: 88px;
  height: 24px;
  background: #111;
}

.home-indicator {
  bottom: 8px;
  width: 120px;
  height: 4px;
  background: #808a8c;
}
