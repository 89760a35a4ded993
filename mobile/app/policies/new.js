export { NewPolicyScreen as default } from '@/components/policies/PolicyFormScreens'
