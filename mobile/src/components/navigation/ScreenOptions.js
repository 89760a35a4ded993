import { Stack } from 'expo-router'

/** Overrides the header of the enclosing screen. Takes `title` and `headerRight`. */
export function ScreenOptions({ headerRight, ...options }) {
  // Under its own name, the hidden native header would render `headerRight` a second time.
  return <Stack.Screen options={{ ...options, renderActions: headerRight }} />
}
