import { registerRootComponent } from 'expo'

import { App } from '@/App'
import { getApiBaseUrl } from '@/config/apiBaseUrl'
import { createNativeServices } from '@/services/native'

const services = createNativeServices(getApiBaseUrl())

registerRootComponent(() => <App services={services} />)
