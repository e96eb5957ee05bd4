// What the sample travellers wrote, by the title of their trail. All of it is invented.

import type { Handle } from '../people';

/** At the stop that begins at `when`, as the trail's table gives it: its name, and a note after it. */
export type Passage = { when: string; stop?: string; title?: string; text?: string; by?: Handle };

export const stories: Record<string, Passage[] | undefined> = {
  'Coast week': [
    {
      when: '1 9',
      stop: 'The harbour wall',
      title: 'Off the night train',
      text: 'Neither of us slept. We left the bags at the station and walked downhill until we ran out of city.\n\nThe baker sold focaccia by weight and asked no questions when we came back for a second half kilo.',
    },
    { when: '1 18.2', stop: 'Boccadasse beach' },
    {
      when: '2 13',
      stop: 'The lighthouse',
      text: 'There is a bus, we learned afterwards. I am glad that nobody told us: the path goes through chestnut woods and comes out above the water all at once.',
    },
    {
      when: '3 11.5',
      stop: 'The Lardarina steps',
      text: 'For the record, I carried both packs from step 200.',
      by: 'ken',
    },
    {
      when: '3 18',
      title: 'The best evening',
      text: 'Anchovies, a jug of something cold, and the boats being winched up the street one by one. We missed two trains on purpose.',
    },
    {
      when: '5 11',
      stop: 'The city walls',
      text: 'Four kilometres round, under plane trees the whole way. Lunch was a slice of chickpea cake on a bench.',
    },
    { when: '7 18.3', title: 'Next time', text: 'Fewer shoes, more days.' },
  ],
  'Autumn across Honshu': [
    {
      when: '1 18.2',
      stop: 'Sensō-ji',
      title: 'Wide awake',
      text: 'The stalls had shut and the temple was still lit. I had the whole approach to myself, apart from one man sweeping leaves that were still falling.',
    },
    {
      when: '4 7.5',
      stop: 'The north shore',
      text: 'Two days of cloud. On the third morning the innkeeper knocked at six and simply pointed.',
    },
    {
      when: '10 8',
      stop: 'The moss garden',
      title: 'Before the coaches',
      text: 'An hour of quiet, then the first flag came round the corner.\n\nI went for noodles and came back at closing time, when it was mine again.',
    },
  ],
  'Chasing the lights': [
    {
      when: '1 22',
      stop: 'The frozen lake',
      title: 'Ten more minutes',
      text: 'The tripod was packed and the engine was running. Then a grey smear over the hill turned green and started to move.',
    },
    { when: '5 22.5', text: 'Minus fourteen. Both batteries lived in my glove.' },
  ],
  'Across the Alps on foot': [
    { when: '3 17', text: 'Posted two kilos of good intentions home from the village shop.' },
    {
      when: '11 18.6',
      title: 'Eleven days',
      text: 'It hides behind a ridge until the very last hour. Nobody said anything for a while.',
    },
  ],
  'Lavender roads': [
    { when: '2 8', stop: 'The abbey field', text: 'The bees were louder than the car.' },
  ],
  'The ring road': [
    { when: '2 19', text: 'The rental desk did warn us: hold the door with both hands.' },
  ],
  'Ferries of the Cyclades': [
    { when: '4 16', text: 'The boat was three hours late, and it was the best part of the day.' },
  ],
  'Highland line': [
    { when: '2 14', text: 'Hail at ten, sunburn by noon. The guard called it a fair day.' },
  ],
  'Down the Danube': [
    { when: '3 13', text: 'Dumplings, jam, juice and brandy, all apricot. We rode slowly after.' },
  ],
  'The Atlantic edge': [
    { when: '6 18.8', stop: 'The cape', text: 'The road just stops. So did we, until dark.' },
  ],
  'Dolomites in the snow': [
    { when: '3 12', text: 'The hut had one table left, and we shared it with the lift crew.' },
  ],
  'Fjord country': [
    { when: '2 7', text: 'I looked at the photo twice to see which way up it went.' },
  ],
  'Balloons over Cappadocia': [
    { when: '1 6', text: 'You do not feel it leave the ground. The ground just goes.' },
  ],
  'Dalmatian summer': [{ when: '3 14', text: 'He says that he jumped. There are witnesses.' }],
  'Red rock loop': [{ when: '6 22', text: 'We dragged the mats outside and gave up on the tent.' }],
  'Over the Atlas': [
    { when: '3 18.6', stop: 'The big dune', text: 'Three glasses, each sweeter than the last.' },
  ],
  'Andaman island hop': [{ when: '5 13', text: 'Meant to stay one night. It is now the third.' }],
  'Icefields Parkway': [{ when: '2 5.8', text: 'Up at four for the car park, and worth it.' }],
  'Patagonia, mostly sideways': [
    { when: '1 6', text: 'Walked in by head torch. The rock went pink for six minutes.' },
  ],
  'South Island by camper': [
    { when: '9 15', text: 'Rain all day, and every cliff became a waterfall.' },
  ],
  'Highway 1': [{ when: '2 14', text: 'One had a stone on its chest and was cracking its lunch.' }],
  'Blossom front': [
    { when: '3 15', text: 'The plan is to travel north at the speed of the trees.' },
  ],
  'The long way home': [
    { when: '4 18.5', text: 'Left on Thursday night and landed on Thursday morning.' },
  ],
  'Namib dunes': [{ when: '3 6', text: 'An hour to climb, and ninety seconds to run down.' }],
  'A year in the garden': [
    { when: '228 8', text: 'The neighbours have started to draw their curtains when I come.' },
  ],
  'Rooftop birthday': [{ when: '1 19.5', text: 'Thirty people, one cake, and no rain.' }],
  'Grandad’s slides': [
    { when: '1 11', text: 'Nobody knows where this is. Mum thinks that it was before the move.' },
  ],
  'New Year on the harbour': [{ when: '2 10', text: 'First swim of the year. Brief.' }],
  'A weekend in New York': [{ when: '2 10', text: 'Thirty thousand steps, mostly towards food.' }],
  'Morning walks': [{ when: '9 7.8', text: 'I have started saying good morning to it.' }],
};
