@import "@fontsource/noto-sans-devanagari/400.css";
@import "@fontsource/noto-sans-devanagari/700.css";

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #faf7f2;
}

#root {
  display: flex;
}
