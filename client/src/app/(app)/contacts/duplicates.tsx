export { DuplicatesScreen as default } from '../../../features/contacts/duplicates/duplicates-screen.tsx';
