export { SetPasswordScreen as default } from '@/components/auth/SetPasswordScreen'
