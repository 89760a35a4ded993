export { Screen as default } from '@/components/common'
