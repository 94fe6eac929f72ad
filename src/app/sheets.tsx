export { SheetsScreen as default } from '@/screens/sheets/sheets-screen';
