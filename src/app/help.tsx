export { HelpScreen as default } from '@/screens/help/help-screen';
