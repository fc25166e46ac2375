export { ShareRunSheetScreen as default } from '../../../../../features/run-sheet/share-screen.tsx';
