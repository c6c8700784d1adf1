@font-face {
  font-family: NotoSans-Regular;
  font-weight: 100 900;
  src: url('../../../assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: NotoSans-Medium;
  font-weight: 100 900;
  src: url('../../../assets/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: NotoSans-Bold;
  font-weight: 100 900;
  src: url('../../../assets/fonts/NotoSans-Bold.ttf');
}

.device {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;

  /* A small phone has a low status bar and a home button. */
  @media (max-height: 700px) {
    --inset-top: 24px;
    --inset-bottom: 0px;
  }

  &,
  body,
  #root {
    height: 100%;
    margin: 0;
    overflow: hidden;
  }

  #root {
    display: flex;
    flex-direction: column;
  }

  /* A phone shows neither scroll bars nor a focus ring in text fields. */
  * {
    scrollbar-width: none;
  }

  input,
  textarea {
    outline: none;
  }

  /* A desktop browser cannot set env(safe-area-inset-*), so this overrides the element that reads it. */
  body > [style*='safe-area-inset'] {
    padding: var(--inset-top) 0 var(--inset-bottom) !important;
  }

  .firebase-emulator-warning {
    display: none;
  }
}

.system-bars div {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  /* Black on a light screen, white on a dark one. */
  backdrop-filter: grayscale(1) invert(1) contrast(100);

  &.time {
    top: calc(var(--inset-top) / 2 - 9px);
    left: 28px;
    width: 60px;
    height: 20px;
  }

  &.battery {
    top: calc(var(--inset-top) / 2 - 5px);
    right: 28px;
    width: 24px;
    height: 12px;
    border-radius: 4px;
  }

  &.home-indicator {
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: min(5px, var(--inset-bottom));
    border-radius: 3px;
  }
}

.date-time-picker {
  align-self: center;
  margin: 24px 0;
  padding: 12px 16px;
  border: 0;
  border-radius: 12px;
  background: #8882;
  font: 24px NotoSans-Medium;
}

.pdf-view {
  flex: 1 1 0;
  padding: 0 8px;
  overflow-y: auto;

  canvas {
    display: block;
    width: 100%;
    margin: 8px 0;
  }
}
