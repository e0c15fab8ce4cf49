/* The build rewrites light-dark() to variables, which it defines only where it finds this. */
:root {
  color-scheme: light dark;
}

/* Two tones, so that the ring shows on any key. It is drawn inside, where no list can clip it. */
[role='button']:focus-visible {
  outline: 3px solid light-dark(#22201c, #f3f0e9);
  outline-offset: -3px;
  box-shadow: inset 0 0 0 4px light-dark(#fcfbf8, #1b1a18);
}

[role='switch']:focus-visible {
  outline: 3px solid light-dark(#22201c, #f3f0e9);
  outline-offset: 3px;
  border-radius: 6px;
}
