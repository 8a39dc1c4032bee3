@font-face {
  font-family: BarlowCondensed-Bold;
  src: url('../../assets/fonts/BarlowCondensed-Bold.ttf');
}

html {
  height: 100%;
  background: #000;
}

/* The transform makes the body contain modals, which use fixed positioning. */
body {
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  transform: translateX(0);
}

/* A field shows its focus with its own border. */
input,
textarea {
  outline: none;
}

#root {
  display: flex;
  height: 100%;
}
