export { WorkspaceScreen as default } from '../../../features/settings/workspace-screen.tsx';
