export { SwitchZoneScreen as default } from '@/components/zones/SwitchZoneScreen'
