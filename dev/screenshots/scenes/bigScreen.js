const { createSteward } = require('../../testing/serverAccounts')

const viewports = {
  small: { width: 640, height: 360 },
  phone: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  wall: { width: 1920, height: 1080 },
}

module.exports = [
  { name: 'big-screen', path: '/big-screen', viewports },
  {
    name: 'big-screen-empty',
    path: '/big-screen',
    viewports: { phone: viewports.phone },
    createAccount: () => createSteward(),
  },
]
