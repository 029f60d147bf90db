import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { startEffects } from './effects/start_effects'
import { TextScaleProvider } from './presentation/components/text_scale'
import { ConfirmProvider } from './presentation/feedback/confirm_provider'
import { SnackbarProvider } from './presentation/feedback/snackbar_provider'
import { AppStoreContext } from './presentation/hooks/use_app_store'
import { AppContent } from './presentation/startup/app_content'
import { ErrorBoundary } from './presentation/startup/error_boundary'
import { ThemeProvider } from './presentation/theme/theme'
import type { Services } from './services/services'
import { createAppStore } from './store/app_store'
import { loadStoredData } from './store/load_actions'

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services))
  const isLoaded = useStore(store, (state) => state.loadStatus === 'ready')

  useEffect(() => void loadStoredData(store), [store])
  useEffect(
    () => (isLoaded ? startEffects(store) : undefined),
    [store, isLoaded]
  )

  return (
    <AppStoreContext value={store}>
      <TextScaleProvider>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <StatusBar style="light" />
                <ErrorBoundary>
                  <ConfirmProvider>
                    <SnackbarProvider>
                      <AppContent />
                    </SnackbarProvider>
                  </ConfirmProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </TextScaleProvider>
    </AppStoreContext>
  )
}
