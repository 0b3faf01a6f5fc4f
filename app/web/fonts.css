@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  font-display: swap;
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  font-display: swap;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  font-display: swap;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
