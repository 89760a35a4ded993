export { EditPolicyScreen as default } from '@/components/policies/PolicyFormScreens'
