@font-face {
  font-family: Figtree-Light;
  src: url('../src/assets/fonts/Figtree-Light.ttf');
}
@font-face {
  font-family: Figtree-Regular;
  src: url('../src/assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree-Medium;
  src: url('../src/assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('../src/assets/fonts/Figtree-SemiBold.ttf');
}

html {
  height: 100%;
  background: #05080f;
  color-scheme: dark;
}
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body * {
  scrollbar-width: none;
}
#app {
  display: flex;
  height: 100%;
}
#panel {
  display: none;
}

/* The body is the phone. Its transform confines modal windows, which are fixed children of it. */
@media (min-width: 800px) {
  html {
    overflow: hidden;
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
  }
  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    overflow: clip !important;
    border-radius: 36px;
    box-shadow:
      0 0 0 1px #2a3447,
      0 30px 80px #000;
    transform: translateZ(0);
  }
  #panel {
    display: block;
    width: 330px;
    max-height: calc(100% - 32px);
    overflow-y: auto;
    color: #c6d0de;
    font:
      13px/1.4 Figtree-Regular,
      sans-serif;
  }
}

#panel section {
  margin-bottom: 10px;
  padding: 12px 14px;
  border-radius: 16px;
  background: #0e1626;
}
#panel h2 {
  margin: 0 0 6px;
  color: #fff;
  font:
    14px Figtree-SemiBold,
    sans-serif;
}
#panel p {
  margin: 6px 0;
}
#panel button {
  margin: 3px 4px 3px 0;
  padding: 5px 11px;
  border: 0;
  border-radius: 99px;
  background: #22304a;
  color: #fff;
  font: inherit;
  cursor: pointer;
}
#panel button[aria-pressed='true'] {
  background: #8fe3dc;
  color: #10283a;
}
