export { ImportPreviewScreen as default } from '@/components/imports/ImportPreviewScreen'
