export const isTablet = jest.fn(() => false);
