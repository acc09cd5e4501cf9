@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}

html {
  color-scheme: light dark;
  height: 100%;
  overflow: hidden;
  background: light-dark(#dde1ea, #020617);
  font-family: Inter-Regular, sans-serif;
}

body,
#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
}

/* Scroll views would otherwise claim horizontal swipes, which iOS leaves to the gesture handler. */
[style*='touch-action: pan-y'] * {
  touch-action: pan-y;
}

#app *,
[aria-modal] * {
  scrollbar-width: none;
}

#panel {
  display: none;
}

:focus-visible {
  outline-color: #2563eb;
}

.date-time-input {
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#efeff0, #334155);
  color: inherit;
  font: 15px Inter-Medium;
}

@media (min-width: 800px) {
  html {
    display: flex;
    align-items: center;
  }

  /* The body is the phone frame, so that modals, which attach to it, stay inside the frame. */
  body {
    width: 375px;
    height: min(812px, 100% - 32px);
    margin-left: calc(50% - 375px);
    border-radius: 32px;
    box-shadow: 0 20px 60px rgb(15 23 42 / 25%);
    overflow: hidden;
    transform: translateZ(0);
  }

  #panel {
    display: block;
    box-sizing: border-box;
    inset: 0 auto 0 calc(50% + 32px);
    width: 343px;
    height: min(812px, 100% - 32px);
    margin: auto 0;
    padding: 4px 20px 20px;
    border: 0;
    border-radius: 20px;
    background: light-dark(#fff, #1e293b);
    font-size: 13px;
  }
}

#panel h2 {
  margin: 20px 0 8px;
  font: 12px Inter-Bold;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
#panel .controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
#panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}
#panel :is(button, select) {
  padding: 7px 10px;
  border: 1px solid light-dark(#d1d5db, #475569);
  border-radius: 10px;
  background: light-dark(#f9fafb, #0f172a);
  font: inherit;
  cursor: pointer;
}
