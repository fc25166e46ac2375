export { EditCueScreen as default } from '../../../../features/run-sheet/cue-form.tsx';
