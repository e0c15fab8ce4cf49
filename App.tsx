import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppBoundary } from './src/component/app/AppBoundary';
import { AskProvider } from './src/component/screen/ask';
import { BooksProvider } from './src/component/app/BooksProvider';
import { KeyboardProvider } from './src/component/screen/keyboard';
import { isStrayTouch } from './src/component/ui/doubleTap';
import { themed } from './src/component/ui/theme';
import { ThemeProvider } from './src/component/ui/ThemeProvider';
import { ToastProvider } from './src/component/screen/toast';
import { BillingProvider } from './src/component/pro/BillingProvider';
import { Navigator } from './src/navigation/Navigator';

export default function App(): ReactElement {
  return (
    <View style={useStyles().app} onStartShouldSetResponderCapture={isStrayTouch}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <AppBoundary>
              <BooksProvider>
                <BillingProvider>
                  <ToastProvider>
                    <AskProvider>
                      <Navigator />
                    </AskProvider>
                  </ToastProvider>
                </BillingProvider>
              </BooksProvider>
            </AppBoundary>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </View>
  );
}

const useStyles = themed(colors => ({ app: { flex: 1, backgroundColor: colors.body } }));
