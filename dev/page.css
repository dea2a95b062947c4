@font-face {
  font-family: NotoSansJP-Regular;
  src: url('../assets/fonts/NotoSansJP-Regular.ttf');
}

@font-face {
  font-family: NotoSansJP-Bold;
  src: url('../assets/fonts/NotoSansJP-Bold.ttf');
}

@font-face {
  font-family: Feather;
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}

:root {
  --regular: NotoSansJP-Regular, sans-serif;
  --bold: NotoSansJP-Bold, sans-serif;
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 48px);
  --phone-top: calc((100vh - var(--phone-height)) / 2);
  --phone-left: max(32px, (100vw - 1200px) / 2);
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: var(--regular);
}

.phone {
  display: flex;
  flex-direction: column;
  height: 100%;
}

/* A Modal is drawn in a div of its own on the body, outside the app's tree. */
.phone,
body > div:not(#root) {
  color-scheme: var(--app-color-scheme);

  body:has(.panel) & {
    position: fixed;
    top: var(--phone-top);
    left: var(--phone-left);
    width: var(--phone-width);
    height: var(--phone-height);
    border-radius: 26px;
    /* Also makes this box the viewport of whatever is fixed inside it. */
    contain: strict;
  }

  /* A phone's scroll bars take no room. */
  * {
    scrollbar-width: none;
  }
}

body:has(.panel) .phone {
  box-shadow:
    0 0 0 10px #05060d,
    0 0 0 12px var(--outline),
    0 24px 60px rgb(15 18 34 / 30%);
}

.start-failure {
  max-width: 560px;
  margin: auto;
  padding: 48px 20px;

  h1 {
    font: 24px/34px var(--bold);
  }

  a {
    color: var(--accent);
  }
}
