export { NewCueScreen as default } from '../../../features/run-sheet/cue-form.tsx';
