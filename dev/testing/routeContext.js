import { readdirSync } from 'node:fs'
import path from 'node:path'

import { usePathname } from 'expo-router'
import { useEffect } from 'react'

import * as rootLayout from '../../mobile/app/_layout'

const APP_DIRECTORY = path.join(__dirname, '../../mobile/app')

let currentPathname = null

export function getPathname() {
  return currentPathname
}

function PathnameRecorder() {
  const pathname = usePathname()
  useEffect(() => {
    currentPathname = pathname
  }, [pathname])
  return null
}

function RecordedRootLayout() {
  return (
    <>
      <PathnameRecorder />
      <rootLayout.default />
    </>
  )
}

/** Implements Metro's `require.context` for the app's routes, and records the open path. */
export function routeContext(key) {
  if (key === './_layout.js') return { ...rootLayout, default: RecordedRootLayout }
  return require(path.join(APP_DIRECTORY, key))
}

routeContext.keys = () =>
  readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => `./${fileName}`)
