import { defineStarter } from './starter.ts';

export const conference = defineStarter({
  id: 'conference',
  name: 'Conference',
  days: [
    [
      {
        title: 'Keynote and talks',
        hours: ['08:30', '17:00'],
        cueByTime: {
          '07:00': 'Sound, slides and stream checked',
          '08:30': 'Registration and coffee',
          '09:30': 'Welcome and keynote',
          '10:45': 'Break',
          '11:15': 'Morning talks',
          '12:45': 'Lunch served',
          '14:00': 'Afternoon talks and panel',
        },
      },
      {
        title: 'Networking dinner',
        hours: ['19:00', '22:00'],
        cueByTime: {
          '19:00': 'Drinks served',
          '19:45': 'The host thanks the sponsors',
          '20:00': 'Dinner served',
        },
      },
    ],
    [
      {
        title: 'Workshops',
        hours: ['09:00', '15:00'],
        cueByTime: {
          '08:00': 'Rooms and materials checked',
          '09:00': 'Workshops begin',
          '12:30': 'Lunch served',
          '14:00': 'Closing session',
          '15:00': 'Stands and stage packed down',
        },
      },
    ],
  ],
  checklist: [
    'Venue contract signed',
    'Speakers confirmed, with travel and hotels',
    'Sponsor logos and stand needs collected',
    'Sound, screens and recording booked',
    'Wi-Fi tested for the full audience',
    'Catering booked',
    'Step-free access and captions arranged',
    'Insurance and first aid in place',
    'Badges and signs printed',
    'All slides on the show laptop, with a backup',
  ],
  tasks: [
    [-150, 'Agree the goals, audience and budget with the client'],
    [-120, 'Invite speakers and sponsors'],
    [-90, 'Open registration'],
    [-45, 'Publish the agenda'],
    [-14, 'Give the caterer the head count and dietary needs'],
    [-7, 'Collect the slides and send joining instructions'],
    [-1, 'Lead the technical rehearsal'],
    [2, 'Send the feedback survey'],
    [10, 'Report attendance and costs to the client'],
  ],
});
