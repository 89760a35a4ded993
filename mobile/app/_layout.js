export { RenderErrorScreen as ErrorBoundary } from '@/components/navigation/RenderErrorScreen'
export { RootNavigator as default } from '@/components/navigation/RootNavigator'

// A screen that is opened by a link has Home below it, so that it can be closed.
export const unstable_settings = { anchor: '(tabs)' }
