export { BigScreen as default } from '@/components/bigScreen/BigScreen'
