import { View } from 'react-native';

/** Draws nothing, and keeps its props for tests to read. */
export const WebView = props => <View {...props} />;
