export { AttachmentScreen as default } from '../../../../features/attachments/attachment-screen.tsx';
