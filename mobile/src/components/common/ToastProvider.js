import { createContext, useCallback, useContext, useState } from 'react'
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'

import { radii } from '@/theme'

const TOAST_DURATION_MS = 4000
// Clears the tab bar and a screen's footer.
const TOAST_BOTTOM_OFFSET = 72

const ToastContext = createContext(null)

/** Returns `showToast(message)`. */
export function useToast() {
  return useContext(ToastContext)
}

export function ToastProvider({ children }) {
  const [message, setMessage] = useState(null)

  const showToast = useCallback((text) => {
    // The keyboard would cover the toast.
    Keyboard.dismiss()
    setMessage(text)
    AccessibilityInfo.announceForAccessibility(text)
  }, [])

  return (
    <ToastContext value={showToast}>
      {children}
      {message && (
        <Snackbar
          key={message}
          visible
          elevation={0}
          duration={TOAST_DURATION_MS}
          accessibilityLiveRegion="none"
          onDismiss={() => setMessage(null)}
          wrapperStyle={styles.wrapper}
          style={styles.toast}
        >
          {message}
        </Snackbar>
      )}
    </ToastContext>
  )
}

const styles = StyleSheet.create({
  wrapper: { bottom: TOAST_BOTTOM_OFFSET, alignSelf: 'center', maxWidth: 480 },
  toast: { borderRadius: radii.control },
})
