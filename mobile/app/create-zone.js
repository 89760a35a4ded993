export { CreateZoneScreen as default } from '@/components/zones/CreateZoneScreen'
