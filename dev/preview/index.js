import '@expo/metro-runtime'
import { registerRootComponent } from 'expo'

import { App } from '@/App'

import { createBrowserServices } from './browserServices'
import './preview.css'

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:8000`
const services = createBrowserServices(apiBaseUrl)

registerRootComponent(() => <App services={services} />)
