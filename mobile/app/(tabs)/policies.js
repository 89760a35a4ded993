export { PoliciesScreen as default } from '@/components/policies/PoliciesScreen'
