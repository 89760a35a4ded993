import DateTimePicker from '@react-native-community/datetimepicker'
import { setStringAsync } from 'expo-clipboard'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

import { pickFile } from './filePicker'
import { createNetworkState } from './networkState'
import * as orientation from './orientation'
import { sharePdf, shareTextFile } from './sharing'
import * as tokenStorage from './tokenStorage'

/** Returns the `services` prop of `App` for a phone or tablet. */
export function createNativeServices(apiBaseUrl) {
  return {
    apiBaseUrl,
    // Expo's fetch cannot upload a file by its URI.
    httpAdapter: 'xhr',
    networkState: createNetworkState(apiBaseUrl),
    tokenStorage,
    filePicker: { pickFile },
    sharing: { shareTextFile },
    printing: { sharePdf },
    clipboard: { copyText: (text) => setStringAsync(text) },
    orientation,
    keepAwake: {
      activate: () => activateKeepAwakeAsync(),
      deactivate: () => deactivateKeepAwake(),
    },
    DateTimePicker,
  }
}
