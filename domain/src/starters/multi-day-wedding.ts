import { defineStarter } from './starter.ts';

export const multiDayWedding = defineStarter({
  id: 'multi-day-wedding',
  name: 'Multi-day wedding',
  days: [
    [
      {
        title: 'Mehndi',
        hours: ['11:00', '14:00'],
        cueByTime: {
          '08:30': 'Seating, shade and flowers set up',
          '09:30': 'Bridal mehndi begins',
          '11:00': 'Guests welcomed; the artists open their stations',
          '12:45': 'Lunch served',
        },
      },
      {
        title: 'Sangeet',
        hours: ['19:30', '01:00'],
        cueByTime: {
          '16:30': 'Sound check and dance rehearsal',
          '19:30': 'Doors and bar open',
          '20:15': 'Entrance of the couple',
          '20:30': 'Family performances',
          '22:00': 'Dinner served; the floor opens',
          '00:45': 'Last song; shuttles to the hotel',
        },
      },
    ],
    [
      {
        title: 'Haldi',
        hours: ['09:00', '11:00'],
        cueByTime: {
          '07:30': 'Floor covers, turmeric paste and towels laid out',
          '09:00': 'The elders begin the haldi',
          '10:15': 'Breakfast served',
        },
      },
      {
        title: 'Ceremony',
        hours: ['16:00', '19:00'],
        cueByTime: {
          '13:00': 'Mandap and ritual items checked with the officiant',
          '15:15': 'The baraat sets off',
          '16:00': 'Milni: the families greet each other',
          '16:30': 'Entrance of the bride and exchange of garlands',
          '17:15': 'Pheras',
          '18:30': 'Blessings and family photographs',
        },
      },
      {
        title: 'Dinner',
        hours: ['20:00', '23:30'],
        cueByTime: {
          '19:15': 'Walk through the room with the caterer',
          '20:00': 'Dinner served',
          '23:00': 'Vidaai; the car waits at the entrance',
        },
      },
    ],
    [
      {
        title: 'Brunch',
        hours: ['10:30', '13:00'],
        cueByTime: {
          '10:30': 'Brunch served',
          '12:30': 'Transfers for guests who leave today',
        },
      },
      {
        title: 'Reception',
        hours: ['18:00', '23:00'],
        cueByTime: {
          '15:00': 'Stage, lighting and tables set up',
          '18:00': 'Drinks and canapés served',
          '19:00': 'Entrance of the couple and cake cutting',
          '19:30': 'Speeches, then dinner',
          '21:00': 'First dance',
          '22:45': 'Send-off',
        },
      },
    ],
  ],
  checklist: [
    'A venue signed for every function',
    'Officiant booked and the ceremony time confirmed',
    'Hotel rooms blocked',
    'Menus agreed for every function',
    'Decor and mandap design approved',
    'Photographer and film crew booked',
    'Mehndi artists booked',
    'DJ, dhol players and choreographer booked',
    'Hair and make-up booked for all three days',
    'Permits for the procession, the fire and late music',
    'Airport transfers and shuttles arranged',
    'Marriage paperwork in hand',
    'Welcome bags delivered to the hotel',
    'Wet-weather plan agreed',
  ],
  tasks: [
    [-270, 'Agree the budget and functions with both families'],
    [-210, 'Send the save-the-dates with travel details'],
    [-120, 'Collect the guest list for each function'],
    [-90, 'Send the invitations'],
    [-60, 'Hold the menu tastings'],
    [-30, 'Follow up guests who have not answered'],
    [-21, 'Send the hotel the rooming list and arrival times'],
    [-14, 'Give the caterer a head count for each function'],
    [-7, 'Send each vendor their run sheet'],
    [-1, 'Brief the team and walk through every venue'],
    [5, 'Return rentals and settle with vendors'],
  ],
});
