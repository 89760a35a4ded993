import { EventEmitter } from 'node:events'

import { View } from 'react-native'

function DateTimePicker(pickerProps) {
  return <View testID="date-picker" {...pickerProps} />
}

/** Returns the state of a simulated phone, which the services of `createDeviceServices` act on. */
export function createDevice({ tokens = null }) {
  return {
    events: new EventEmitter(),
    tokens,
    isOnline: true,
    pickedFile: null,
    sharedFiles: [],
    sharedPdfs: [],
    clipboardText: null,
    isLandscapeLocked: false,
    isKeptAwake: false,
  }
}

/** Returns stand-ins for the services in `mobile/src/services/native`. */
export function createDeviceServices(device) {
  async function updateDevice(changes) {
    Object.assign(device, changes)
  }

  function subscribe(eventName, listener) {
    device.events.on(eventName, listener)
    return () => {
      device.events.off(eventName, listener)
    }
  }

  return {
    networkState: {
      subscribeToReachability(listener) {
        listener(device.isOnline)
        return subscribe('reachability', listener)
      },
      checkReachability() {},
    },
    tokenStorage: {
      readTokens: async () => device.tokens,
      writeTokens: (tokens) => updateDevice({ tokens }),
      deleteTokens: () => updateDevice({ tokens: null }),
    },
    filePicker: { pickFile: async () => device.pickedFile },
    sharing: { shareTextFile: async (file) => device.sharedFiles.push(file) },
    printing: { sharePdf: async (pdf) => device.sharedPdfs.push(pdf) },
    clipboard: { copyText: (clipboardText) => updateDevice({ clipboardText }) },
    orientation: {
      lockLandscape: () => updateDevice({ isLandscapeLocked: true }),
      unlock: () => updateDevice({ isLandscapeLocked: false }),
      subscribeToDeviceOrientation: (listener) => subscribe('orientation', listener),
    },
    keepAwake: {
      activate: () => updateDevice({ isKeptAwake: true }),
      deactivate: () => updateDevice({ isKeptAwake: false }),
    },
    DateTimePicker,
  }
}
