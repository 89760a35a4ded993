/** The modules of the `app` directory, from which expo-router builds the routes. */
export const routeContext = require.context('../app')
