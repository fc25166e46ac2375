export { CalendarFeedScreen as default } from '../../../features/links/calendar-feed-screen.tsx';
