import { BrowserDatePicker } from './BrowserDatePicker'
import { createPickedFile } from './pickedFile'

const TOKENS_KEY = 'tallyport.tokens'

async function doNothing() {}

function subscribeToReachability(listener) {
  const controller = new AbortController()
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => listener(eventName === 'online'), {
      signal: controller.signal,
    })
  }
  return () => controller.abort()
}

function pickFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input')
    input.type = 'file'
    input.onchange = () => resolve(createPickedFile(input.files[0]))
    input.oncancel = () => resolve(null)
    input.click()
  })
}

async function downloadTextFile({ fileName, text, mimeType }) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  link.download = fileName
  link.click()
  URL.revokeObjectURL(link.href)
}

async function openPrintDialog({ html }) {
  const frame = document.createElement('iframe')
  frame.hidden = true
  frame.sandbox = 'allow-modals allow-same-origin'
  frame.srcdoc = html
  frame.onload = () => {
    frame.contentWindow.print()
    frame.remove()
  }
  document.body.append(frame)
}

/** Returns browser stand-ins for the services in `mobile/src/services/native`. */
export function createBrowserServices(apiBaseUrl) {
  return {
    apiBaseUrl,
    httpAdapter: 'xhr',
    networkState: { subscribeToReachability, checkReachability: doNothing },
    tokenStorage: {
      readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
      writeTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
      deleteTokens: async () => localStorage.removeItem(TOKENS_KEY),
    },
    filePicker: { pickFile },
    sharing: { shareTextFile: downloadTextFile },
    printing: { sharePdf: openPrintDialog },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    orientation: {
      lockLandscape: doNothing,
      unlock: doNothing,
      subscribeToDeviceOrientation: () => doNothing,
    },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    DateTimePicker: BrowserDatePicker,
  }
}
