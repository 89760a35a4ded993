import { router } from 'expo-router'

/** Goes back, or to Home if a link opened the screen with nothing below it. */
export function closeScreen() {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}
