export { RunSheetScreen as default } from '../../../../../features/run-sheet/run-sheet-screen.tsx';
