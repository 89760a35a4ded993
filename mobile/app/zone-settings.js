export { ZoneSettingsScreen as default } from '@/components/zones/ZoneSettingsScreen'
