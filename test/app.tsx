import { render, screen, userEvent } from '@testing-library/react-native';
import App from '../App';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Jest has no layout engine, so lists are told how large things are.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(400, 900),
    measureFirstChildLayout: box(400, 900),
    measureItemLayout: box(400, 64),
  };
});

const PATIENCE = { timeout: 20_000 };

/** Starts the app from the phone's files, on the database that `openShop` or `sqlite.reset` made. */
export async function launchApp() {
  await render(<App />);
  const user = userEvent.setup();
  return {
    press: async name => user.press(await screen.findByRole('button', { name }, PATIENCE)),
    async fill(label, text) {
      await user.paste(await screen.findByLabelText(label, {}, PATIENCE), text);
    },
    /** Waits for an element by its accessible name, such as "Revenue $15.00". */
    figure: name => screen.findByLabelText(name, {}, PATIENCE),
    text: text => screen.findByText(text, {}, PATIENCE),
  };
}
