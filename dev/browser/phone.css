@import './fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no scroll bar gutter, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

#root :is(input, textarea) {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A hidden screen keeps its size on a phone. At zero height, FlashList would mount every row. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls a clipping view to reveal a focused child, which displaces an opening sheet. */
#root div[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* The filter draws the glyphs in black or white, whichever contrasts with the screen below. */
.system-bar {
  position: fixed;
  inset-inline: 0;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  top: 0;
  height: var(--inset-top);
  mask:
    url('./statusBarClock.svg') 8% center no-repeat,
    url('./statusBarIcons.svg') 93% center no-repeat;
}

.home-indicator {
  bottom: calc(var(--inset-bottom) - 26px);
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
}

dialog {
  padding: 24px 24px 12px;
  border: none;
  border-radius: 28px;

  form {
    display: flex;
    flex-flow: row-reverse wrap;
    gap: 12px 4px;
  }

  input {
    width: 100%;
    padding: 12px;
    border: 1px solid #5b6b82;
    border-radius: 8px;
    font: 18px Roboto;
  }

  button {
    padding: 12px 16px;
    border: none;
    background: none;
    color: #4f46e5;
    font: 500 15px Roboto;
  }
}

/* On a phone, SVG text uses the system font. */
svg text {
  font-family: Roboto, sans-serif;
}
