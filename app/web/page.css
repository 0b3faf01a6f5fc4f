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

/* The box that holds a list's rows. With :has(), every element would be tested for them. */
[data-list] > div > div {
  reading-flow: source-order;
}
