import { Stack } from 'expo-router'

/** Overrides the header of the enclosing screen. Takes `title` and `headerRight`. */
export function ScreenOptions(options) {
  return <Stack.Screen options={options} />
}
