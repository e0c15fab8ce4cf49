import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { openBooks } from './src/api/backup/openBooks';
import type { Books } from './src/api/books';
import { connect } from './src/api/database/connect';
import { createDevice } from './src/api/device';
import type { Job } from './src/api/job';
import { tidyFiles } from './src/api/backup/tidyFiles';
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

async function open(onChange: () => void, upgrade: Job): Promise<Books> {
  const books = await openBooks(await connect(), createDevice(), { onChange, upgrade });
  // Shared files can hold customers' details, so they do not stay in the cache.
  tidyFiles(books);
  return books;
}

export default function App(): ReactElement {
  return (
    <View style={useStyles().app} onStartShouldSetResponderCapture={isStrayTouch}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <AppBoundary>
              <BooksProvider open={open}>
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
