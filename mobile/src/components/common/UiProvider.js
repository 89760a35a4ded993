import { PaperProvider, Portal } from 'react-native-paper'

import { paperTheme } from '@/theme/paperTheme'

import { ConfirmProvider } from './ConfirmProvider'
import { ToastProvider } from './ToastProvider'

/** Sheets render in the inner portal host, below dialogs and toasts and with access to both. */
export function UiProvider({ children }) {
  return (
    <PaperProvider theme={paperTheme}>
      <ToastProvider>
        <ConfirmProvider>
          <Portal.Host>{children}</Portal.Host>
        </ConfirmProvider>
      </ToastProvider>
    </PaperProvider>
  )
}
