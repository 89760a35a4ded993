export { ConnectedSystemsScreen as default } from '@/components/connectedSystems/ConnectedSystemsScreen'
