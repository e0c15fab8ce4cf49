@import './focus.css';

@font-face {
  font-family: Rubik-Regular;
  src: url(../assets/fonts/Rubik-Regular.ttf);
  font-display: swap;
}
@font-face {
  font-family: Rubik-Medium;
  src: url(../assets/fonts/Rubik-Medium.ttf);
  font-display: swap;
}
@font-face {
  font-family: Rubik-SemiBold;
  src: url(../assets/fonts/Rubik-SemiBold.ttf);
  font-display: swap;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: light-dark(#e9e5dd, #1b1a18);
}
#root {
  display: flex;
}
