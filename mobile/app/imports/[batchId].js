export { RejectedRowsScreen as default } from '@/components/imports/RejectedRowsScreen'
