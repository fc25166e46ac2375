import { defineStarter } from './starter.ts';

export const wedding = defineStarter({
  id: 'wedding',
  name: 'Wedding',
  days: [
    [
      {
        title: 'Ceremony',
        hours: ['15:00', '16:00'],
        cueByTime: {
          '11:00': 'Chairs, flowers and signs set up',
          '13:30': 'Sound check with the officiant and musicians',
          '14:30': 'Ushers seat the guests',
          '15:00': 'Processional',
          '15:20': 'Vows and rings',
          '15:45': 'Recessional and confetti',
        },
      },
      {
        title: 'Drinks reception',
        hours: ['16:00', '17:45'],
        cueByTime: {
          '16:00': 'Drinks and canapés served',
          '16:15': 'Family photographs',
          '17:00': 'Portraits of the couple',
          '17:30': 'Guests called to dinner',
        },
      },
      {
        title: 'Dinner and dancing',
        hours: ['18:00', '00:00'],
        cueByTime: {
          '18:00': 'Entrance of the couple',
          '18:15': 'Dinner served',
          '19:45': 'Speeches and toasts',
          '20:30': 'Cake cutting',
          '20:45': 'First dance, then the floor opens',
          '23:45': 'Last dance and send-off',
          '00:15': 'Pack down; gifts go to the family',
        },
      },
    ],
  ],
  checklist: [
    'Venue contract signed',
    'Officiant booked',
    'Caterer and cake booked',
    'Photographer booked',
    'Florist booked',
    'Music booked for the ceremony and the evening',
    'Hair and make-up booked',
    'Marriage paperwork in hand',
    'Transport arranged',
    'Wet-weather plan agreed',
    'Place cards, menus and signs printed',
    'Rings and vows with the wedding party',
    'Emergency kit packed',
  ],
  tasks: [
    [-240, 'Agree the budget and guest numbers with the couple'],
    [-180, 'Send the save-the-dates'],
    [-90, 'Hold the menu tasting'],
    [-70, 'Send the invitations'],
    [-28, 'Follow up guests who have not answered'],
    [-14, 'Give the caterer the head count and dietary needs'],
    [-10, 'Finish the seating plan'],
    [-7, 'Send each vendor their run sheet'],
    [-1, 'Lead the rehearsal'],
    [3, 'Return rentals and settle with vendors'],
  ],
});
