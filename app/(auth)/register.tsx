export { Register as default } from '@/components/auth/Register';
