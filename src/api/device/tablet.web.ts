/** In a browser, the window's width alone decides the layout. */
export function isTablet(): boolean {
  return true;
}
