export { LayoutEditorScreen as default } from '@/screens/layout-editor/editor-screen';
