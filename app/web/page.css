html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

div:has(> [data-row]) {
  reading-flow: source-order;
}
