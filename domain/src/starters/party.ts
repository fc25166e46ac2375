import { defineStarter } from './starter.ts';

export const party = defineStarter({
  id: 'party',
  name: 'Party',
  days: [
    [
      {
        title: 'Party',
        hours: ['19:00', '00:00'],
        cueByTime: {
          '16:00': 'Decorations and bar set up',
          '18:00': 'Sound check and staff briefing',
          '19:00': 'Doors open; welcome drinks',
          '20:00': 'Food served',
          '21:15': 'Toast and cake',
          '21:30': 'Dancing',
          '23:30': 'Last orders',
          '00:00': 'Lights up and pack down',
        },
      },
    ],
  ],
  checklist: [
    'Venue booked and closing time confirmed',
    'Food and drinks ordered',
    'Cake ordered',
    'Music booked',
    'Decorations ordered',
    'Parking and taxis arranged',
    'Cleaning arranged',
  ],
  tasks: [
    [-60, 'Agree the theme, budget and guest list with the host'],
    [-35, 'Send the invitations'],
    [-10, 'Follow up guests who have not answered'],
    [-5, 'Confirm numbers and arrival times with vendors'],
    [2, 'Return rentals and settle with vendors'],
  ],
});
