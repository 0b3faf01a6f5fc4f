/* The console's tables need a desktop's width, so a narrow or zoomed window scrolls sideways. */
@media (width < 1024px) {
  body {
    overflow-x: auto;
  }

  #root {
    min-width: 1024px;
  }
}
