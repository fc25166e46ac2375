export { PartyScreen as default } from '../../../../features/guests/party-screen.tsx';
