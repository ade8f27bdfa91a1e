export { More as default } from '@/components/account/More';
