export { PolicyScreen as default } from '@/components/policies/PolicyScreen'
