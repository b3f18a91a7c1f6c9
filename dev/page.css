:root {
  --frame-margin: 0px;
  --frame-width: 100%;
  --frame-height: 100%;
  --frame-radius: 0;
}

body {
  margin: 0;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

body > header {
  position: absolute;
  clip-path: inset(50%);
}

#app {
  position: fixed;
  top: var(--frame-margin);
  left: var(--frame-margin);
  width: var(--frame-width);
  height: var(--frame-height);
  border-radius: var(--frame-radius);
  contain: strict;
  display: flex;
  flex-direction: column;
  background: #fff;
}

.frame-message {
  margin: auto;
  padding: 24px;
  font-size: 16px;
  text-align: center;
}

/*
 * On a phone a covered screen keeps its layout. The web navigator removes that, and a virtualised
 * list then measures its rows as 0 px high and loses its scroll position.
 */
#app div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* On a phone a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.date-time-input {
  position: relative;
  display: flex;
  flex-direction: column;
}

.date-time-input > input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.date-time-input:has(:focus-visible) {
  outline: 2px solid #166534;
  border-radius: 12px;
}

#controls {
  display: none;
}

@media (min-width: 481px) {
  :root {
    --frame-margin: 24px;
    --frame-width: 390px;
    --frame-height: min(844px, 100% - 48px);
    --frame-radius: 20px;
  }

  body {
    background: #e1e7ef;
    color: #1d283a;
  }

  #app {
    box-shadow: 0 0 0 8px #11141d;
  }

  #controls {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(300px, 1fr));
    align-content: start;
    gap: 12px;
    position: fixed;
    inset: 0 0 0 calc(var(--frame-width) + 2 * var(--frame-margin));
    padding: 16px;
    overflow: auto;
  }

  #controls fieldset {
    min-width: 0;
    margin: 0;
    border: 1px solid #cbd5e1;
    border-radius: 12px;
    background: #fff;
  }

  #controls legend {
    font-weight: 700;
  }

  #controls label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 34px;
  }

  #controls :is(select, input[type='number']) {
    box-sizing: border-box;
    width: 55%;
    height: 28px;
    font: inherit;
  }

  #controls button {
    margin: 4px 8px 4px 0;
    padding: 6px 12px;
    font: inherit;
  }

  #controls p {
    margin: 4px 0;
    color: #344256;
    font-size: 12px;
  }
}

/* These set allowFontScaling to false, which React Native Web ignores. */
[data-testid='camera-stamp'],
[data-testid='map-grid'],
[data-testid='map-scale'],
[data-testid='map-cluster'] {
  --font-scale: 1;
}
